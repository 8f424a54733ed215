import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';

import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { init, use as register, type EChartsCoreOption } from 'echarts/core';
import { useEffect, useRef, type ReactElement } from 'react';

import type { Size } from '@/ui/layout/use-size';
import { usePalette } from '@/ui/theme/theme';
import { fonts, type Palette } from '@/ui/theme/tokens';

register([SVGRenderer]);

/** A day or a week. One with no practice has only its label. */
export interface Column {
  readonly label: string;
  readonly amount?: number;
  readonly percent?: number;
}

const LABEL_WIDTH = 50;
const FIGURE_WIDTH = 26;
/** The bars keep to this share of the height, and the line runs above them. */
const BARS_SHARE = 0.48;
const LINE_SHARE = 0.38;

function optionOf(columns: readonly Column[], width: number, palette: Palette): EChartsCoreOption {
  const last = columns.length - 1;
  const room = width / columns.length;
  const figure = { show: true, position: 'top', fontFamily: fonts.bold, fontSize: 12 };
  const marked = columns.filter(({ percent }) => percent !== undefined);
  return {
    animation: false,
    grid: { left: 4, right: Math.max(4, (LABEL_WIDTH - room) / 2), top: 22, bottom: 24 },
    xAxis: {
      type: 'category',
      data: columns.map(({ label }) => label),
      axisLabel: {
        color: palette.inkSoft,
        fontFamily: fonts.regular,
        fontSize: 12,
        // Counted back from the end, so that the latest always has its label.
        interval: (index: number) => (last - index) % Math.ceil(LABEL_WIDTH / room) === 0,
      },
      axisLine: { lineStyle: { color: palette.hairline } },
    },
    yAxis: [
      { show: false, max: Math.max(1, ...columns.map(({ amount = 0 }) => amount)) / BARS_SHARE },
      { show: false, min: 100 - 100 / LINE_SHARE, max: 100 },
    ],
    series: [
      {
        type: 'bar',
        silent: true,
        barMaxWidth: 30,
        label: { ...figure, show: room >= FIGURE_WIDTH, distance: 2, color: palette.accent },
        itemStyle: { borderRadius: [6, 6, 0, 0] },
        data: columns.map(({ amount }, index) => ({
          value: amount,
          itemStyle: { color: index === last ? palette.accent : `${palette.primaryLight}80` },
        })),
      },
      {
        type: 'line',
        silent: true,
        yAxisIndex: 1,
        connectNulls: true,
        showAllSymbol: true,
        symbolSize: room >= FIGURE_WIDTH ? 8 : 5,
        color: palette.vermilion,
        label: { ...figure, color: palette.vermilion, formatter: '{c}%' },
        data: columns.map((column, index) => ({
          value: column.percent,
          label: {
            show:
              room >= LABEL_WIDTH ||
              column === marked.at(-1) ||
              (column === marked[0] && room >= FIGURE_WIDTH && marked.length > 2),
          },
        })),
      },
    ],
  };
}

/** Amounts as bars under a line of accuracy. It is large, so it is only ever loaded lazily. */
export default function Chart({
  columns,
  width,
  height,
}: Size & { columns: readonly Column[] }): ReactElement {
  const palette = usePalette();
  const surface = useRef<HTMLElement>(null);

  useEffect(() => {
    const chart = init(surface.current, undefined, { renderer: 'svg', width, height });
    chart.setOption(optionOf(columns, width, palette));
    return () => chart.dispose();
  }, [columns, width, height, palette]);

  return <SvgChart ref={surface} handleGesture={false} />;
}
