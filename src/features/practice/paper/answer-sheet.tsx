import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { FittedKeypad } from '@/ui/controls/fitted-keypad';
import { NumberField } from '@/ui/controls/number-field';
import { ACTION, Workbench } from '@/ui/layout/workbench';
import { Text } from '@/ui/theme/text';

import type { RunningSession } from '../session/use-session';
import { useTypedAnswer } from '../session/use-typed-answer';
import { FinishButton } from './finish-button';
import { TypedAnswers } from './typed-answers';

/** Takes a paper's written answers one after another. Nothing is marked until it is handed in. */
export function AnswerSheet(running: RunningSession): ReactElement {
  const { t } = useTranslation();
  const { actor, view } = running;
  const entry = useTypedAnswer(running);

  function goOn(): void {
    if (entry.text.trim() === '' || entry.read()) actor.send({ type: 'SKIP' });
  }
  function leaveBlank(): void {
    entry.setText('');
    actor.send({ type: 'SKIP' });
  }

  return (
    <Workbench
      isEven
      panel={
        <>
          <Text testID="pens-down" role="alert" variant="tag" color="accent" centered>
            {t(view.pensDown?.ending === 'timeUp' ? 'exam.onPaper.timeUp' : 'exam.onPaper.type')}
          </Text>
          <TypedAnswers {...running} />
          <NumberField
            testID="answer-input"
            label={t('practice.answerField')}
            entry={entry}
            onSubmit={goOn}
          />
        </>
      }
      instrument={<FittedKeypad isUnderList entry={entry} />}
      actions={
        <>
          <FinishButton actor={actor} style={ACTION.minor} />
          <Button
            testID="skip"
            kind="secondary"
            label={t('exam.onPaper.blank')}
            onPress={leaveBlank}
            style={ACTION.minor}
          />
          <Button testID="check" label={t('common.next')} onPress={goOn} style={ACTION.main} />
        </>
      }
    />
  );
}
