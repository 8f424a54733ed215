import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { FittedKeypad } from '@/ui/controls/fitted-keypad';
import { ProblemCard } from '@/ui/figures/problem-card';
import { Text } from '@/ui/theme/text';
import { ACTION, Workbench } from '@/ui/layout/workbench';

import { useTypedAnswer } from './use-typed-answer';
import type { WorkProps } from './work';
import { WrittenProblem } from './written-problem';

/** Mental and flash calculation, and work on the child's own soroban. */
export function KeypadWork(props: WorkProps): ReactElement {
  const { problem, rules, phase, skipButton } = props;
  const { t } = useTranslation();
  const { entry, field, check } = useTypedAnswer(props);
  const isWritten = rules.flashIntervalMs === undefined;
  return (
    <Workbench
      isEven
      panel={
        <>
          <ProblemCard isRight={phase === 'right'}>
            {isWritten ? (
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
      instrument={<FittedKeypad entry={entry} isUnderList={isWritten && problem.op === 'list'} />}
      actions={
        <>
          {skipButton}
          <Button testID="check" label={t('common.check')} onPress={check} style={ACTION.main} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });
