import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';

import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { init, use as register } from 'echarts/core';
import { useEffect, useRef, type ReactElement } from 'react';

import { accuracyPercent } from '@/core/number/counts';
import { useTranslation } from '@/i18n';
import { dateName } from '@/i18n/dates';
import type { DailyStat } from '@/records';
import { usePalette } from '@/ui/theme/theme';
import { fonts } from '@/ui/theme/tokens';
import type { Size } from '@/ui/layout/use-size';

register([SVGRenderer]);

/** Problems as bars and accuracy as a line. It is large, so it is only ever loaded lazily. */
export default function Chart({
  days,
  width,
  height,
}: Size & { days: readonly DailyStat[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const surface = useRef<HTMLElement>(null);

  useEffect(() => {
    const chart = init(surface.current, undefined, { renderer: 'svg', width, height });
    const axisLabel = { color: palette.inkSoft, fontFamily: fonts.regular, fontSize: 11 };
    const most = Math.max(
      20,
      Math.ceil(Math.max(...days.map(({ problems }) => problems)) / 20) * 20,
    );
    // Counted back from the last day, so that today always has its label.
    const labelEvery = Math.ceil(days.length / (width / 56));
    chart.setOption({
      animation: false,
      grid: { left: 30, right: 40, top: 12, bottom: 26 },
      xAxis: {
        type: 'category',
        data: days.map(({ date }) => dateName(t, date, 'short')),
        axisLabel: {
          ...axisLabel,
          interval: (index: number) => (days.length - 1 - index) % labelEvery === 0,
        },
        axisLine: { lineStyle: { color: palette.inkSoft } },
      },
      yAxis: [
        {
          max: most,
          interval: most / 2,
          axisLabel,
          splitLine: { lineStyle: { color: palette.inkSoft, opacity: 0.18 } },
        },
        {
          min: 0,
          max: 100,
          interval: 50,
          axisLabel: { ...axisLabel, color: palette.vermilion, formatter: '{value}%' },
          splitLine: { show: false },
        },
      ],
      series: [
        {
          type: 'bar',
          silent: true,
          barMaxWidth: 26,
          // Pale, so that the line stays clear where it crosses them.
          itemStyle: {
            color: palette.accentWash,
            borderColor: palette.accent,
            borderWidth: 1,
            borderRadius: [4, 4, 0, 0],
          },
          data: days.map(({ problems }) => problems || null),
        },
        {
          type: 'line',
          silent: true,
          yAxisIndex: 1,
          connectNulls: true,
          showAllSymbol: true,
          symbolSize: 6,
          color: palette.vermilion,
          data: days.map(({ correct, problems }) => accuracyPercent(correct, problems) ?? null),
        },
      ],
    });
    return () => chart.dispose();
  }, [days, width, height, palette, t]);

  return <SvgChart ref={surface} handleGesture={false} />;
}
