import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { stonesOf } from '@/core/planners/course/stones';
import { FactMap, useFactMap } from '@/features/tables';
import { useTranslation } from '@/i18n';
import { sourceName } from '@/i18n/source-names';
import { useIsPro } from '@/purchases';
import { useCoursePlace, useLearner } from '@/records';
import { EmblemDisc } from '@/ui/art/emblem';
import { ProgressBar } from '@/ui/figures/progress-bar';
import { RowWords } from '@/ui/layout/row';
import { space } from '@/ui/theme/tokens';

import { Panel } from './panel';

export function PathReport(): ReactElement | null {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const place = useCoursePlace(useLearner().id);
  if (!place) return null;

  const stones = stonesOf(place, isPro);
  const here = stones.find(({ isHere }) => isHere);
  const states = stones.flatMap(({ kind, state }) => (kind === 'unit' ? state : []));
  const behind = states.filter((state) => state !== 'ahead').length;
  const skipped = states.filter((state) => state === 'skipped').length;
  const name =
    here?.kind === 'unit'
      ? sourceName(t, { kind: 'unit', unit: here.unit.id, step: 'alone' })
      : t('progress.path.atGate', { grade: here?.grade });
  const counts = [
    t('progress.path.passed', { passed: behind - skipped, total: states.length }),
    skipped > 0 && t('progress.path.skipped', { skipped }),
  ];
  return (
    <Panel testID="path-place" title={t('progress.path.title')}>
      <View style={styles.row}>
        <EmblemDisc name="map" size={44} />
        <RowWords
          label={place.start || behind > 0 ? name : t('progress.path.notBegun')}
          detail={counts.filter(Boolean).join(' · ')}
        />
      </View>
      <ProgressBar label={t('progress.path.title')} fraction={behind / states.length} />
    </Panel>
  );
}

export function TablesReport(): ReactElement | null {
  const { t } = useTranslation();
  const facts = useFactMap(useLearner().id);
  if (!facts) return null;
  return (
    <Panel title={t('progress.tables')}>
      <FactMap facts={facts} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
