import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Abacus, ClearButton, useAbacus } from '@/abacus';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Keypad } from '@/ui/controls/keypad';
import { ProblemCard } from '@/ui/figures/problem-card';
import { space } from '@/ui/theme/tokens';
import { Workbench } from '@/ui/layout/workbench';

import { useTypedAnswer } from './use-typed-answer';
import type { WorkProps } from './work';
import { WrittenProblem } from './written-problem';

/** Mental calculation with a fading abacus to lean on. The answer is still typed. */
export function FadedWork(props: WorkProps): ReactElement {
  const { problem, rules, phase } = props;
  const { t } = useTranslation();
  const { entry, field, check } = useTypedAnswer(props);
  const abacus = useAbacus(rules.rodCount);
  return (
    <Workbench
      panel={
        <ProblemCard isRight={phase === 'right'}>
          <WrittenProblem problem={problem} />
        </ProblemCard>
      }
      instrument={
        <>
          <Abacus controller={abacus} fade={rules.fade} locked={phase !== 'open'} />
          <Keypad flat onDigit={entry.pressDigit} onErase={entry.erase} />
        </>
      }
      actions={
        <View style={styles.answerRow}>
          <ClearButton controller={abacus} style={styles.clear} />
          <View style={styles.wide}>{field}</View>
          <Button testID="check" label={t('common.check')} onPress={check} style={styles.snug} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { minWidth: 72 },
  wide: { flex: 1 },
  snug: { minWidth: '28%', paddingHorizontal: space.sm },
  answerRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
