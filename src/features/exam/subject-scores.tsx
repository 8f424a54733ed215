import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPassed } from '@/core/session/score';
import { pointsOf, subjectScores } from '@/core/session/subjects';
import { useTranslation, type TFunction } from '@/i18n';
import { paperSubjectName } from '@/i18n/source-names';
import type { ChainSession } from '@/records';
import { Emblem } from '@/ui/art/emblem';
import { MODE_EMBLEMS } from '@/ui/art/emblems';
import { Card } from '@/ui/layout/card';
import { RowWords } from '@/ui/layout/row';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

/** Whether the paper passed or what would have, and what ended it if the child did not. */
function outcomeOf(t: TFunction, paper: ChainSession): string {
  const { ending, plan } = paper;
  const { most } = pointsOf(paper);
  const passAt = most === plan.items.length ? 'exam.passAt' : 'exam.passAtPoints';
  return [
    isPassed(paper) ? t('exam.paperPassed') : t(passAt, { score: plan.policy.passScore, most }),
    (ending === 'timeUp' || ending === 'longBreak') && t(`exam.${ending}`),
  ]
    .filter(Boolean)
    .join('\n');
}

export function SubjectScores({ papers }: { papers: readonly ChainSession[] }): ReactElement {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  return (
    <Card>
      {papers.map((paper) => {
        const scores = subjectScores(paper);
        const { earned, most } = pointsOf(paper);
        const isMixed = scores.length > 1;
        return (
          <Fragment key={paper.id}>
            {scores.map(
              ({ mode, right, count, points }) =>
                mode && (
                  <View key={mode} testID={`paper-${mode}`} style={styles.row}>
                    <Emblem name={MODE_EMBLEMS[mode]} size={36} />
                    <RowWords
                      label={paperSubjectName(t, mode)}
                      detail={isMixed ? undefined : outcomeOf(t, paper)}
                    />
                    <Text testID="score" variant="heading">
                      {`${right * points} / ${count * points}`}
                    </Text>
                  </View>
                ),
            )}
            {isMixed && (
              <View
                testID="paper-total"
                style={[styles.row, styles.total, { borderColor: hairline }]}
              >
                <RowWords label={t('exam.total')} detail={outcomeOf(t, paper)} />
                <Text testID="total-score" variant="title">{`${earned} / ${most}`}</Text>
              </View>
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  total: { paddingTop: space.sm, borderTopWidth: 1.5 },
});
