import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Abacus, ClearButton, useAbacus } from '@/abacus';
import { readTyped } from '@/core/marking';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/button';
import { FittedKeypad, Keypad } from '@/ui/keypad';
import { NumberField } from '@/ui/number-field';
import { ProblemCard } from '@/ui/problem-card';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useNumberEntry, type NumberEntry } from '@/ui/use-number-entry';
import { ACTION, Workbench } from '@/ui/workbench';

import { useSubmitWhenDue, type WorkProps } from './work';
import { WrittenProblem } from './written-problem';

interface TypedAnswer {
  readonly entry: NumberEntry;
  readonly field: ReactElement;
  readonly check: () => void;
}

function useTypedAnswer({ phase, onSubmit }: WorkProps): TypedAnswer {
  const { t } = useTranslation();
  const entry = useNumberEntry();

  function submit(value: number | undefined): void {
    onSubmit({ reading: value === undefined ? null : readTyped(value), trace: null });
  }
  useSubmitWhenDue(phase, () => submit(entry.read()));

  function check(): void {
    const value = entry.read();
    if (value !== undefined) submit(value);
  }

  return {
    entry,
    field: (
      <NumberField
        testID="answer-input"
        label={t('practice.answerField')}
        entry={entry}
        onSubmit={check}
      />
    ),
    check,
  };
}

/** Mental and flash calculation, and work on the child's own soroban. */
export function KeypadWork(props: WorkProps): ReactElement {
  const { problem, rules, phase, skipButton } = props;
  const { t } = useTranslation();
  const { entry, field, check } = useTypedAnswer(props);
  return (
    <Workbench
      panel={
        <>
          <ProblemCard isRight={phase === 'right'}>
            {rules.flashIntervalMs === undefined ? (
              <WrittenProblem problem={problem} />
            ) : (
              <View style={styles.centre}>
                <Text variant="title" centered>
                  {t('practice.whatTotal')}
                </Text>
              </View>
            )}
          </ProblemCard>
          {field}
        </>
      }
      instrument={<FittedKeypad entry={entry} />}
      actions={
        <>
          {skipButton}
          <Button testID="check" label={t('common.check')} onPress={check} style={ACTION.main} />
        </>
      }
    />
  );
}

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
  snug: { minWidth: '28%' },
  centre: { flexGrow: 1, justifyContent: 'center' },
  answerRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
