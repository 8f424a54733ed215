import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Abacus, useAbacus } from '@/abacus';
import type { Answer } from '@/core/answer';
import { diagnose } from '@/core/coach/diagnosis';
import { beadsOf, quotientRod, readTyped, wrongDigits } from '@/core/marking';
import type { Rules } from '@/core/rules';
import { Demonstration, SlipCard } from '@/features/coach';
import { FlashReview } from '@/features/flash';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/button';
import { Workbench } from '@/ui/workbench';

import { AnswerPair } from './answer-pair';

interface MistakeReviewProps {
  answer: Answer;
  rules: Rules;
  nextLabel: string;
  onNext: () => void;
}

export function MistakeReview({
  answer,
  rules,
  nextLabel,
  onNext,
}: MistakeReviewProps): ReactElement {
  const { t } = useTranslation();
  const { problem } = answer;
  const { rodCount, flashIntervalMs } = rules;
  const diagnosis = useMemo(() => diagnose(answer), [answer]);
  const [isShowing, setShowing] = useState(false);
  const pair = <AnswerPair answer={answer} />;
  const next = (
    <Button guarded testID="next" label={nextLabel} onPress={onNext} style={styles.main} />
  );

  if (isShowing) {
    return (
      <Demonstration
        problem={problem}
        rodCount={rodCount}
        fromStage={diagnosis?.stage}
        heading={pair}
        action={next}
      />
    );
  }
  return (
    <Workbench
      panel={
        <>
          {pair}
          {flashIntervalMs === undefined ? (
            <SlipCard answer={answer} diagnosis={diagnosis} />
          ) : (
            <FlashReview terms={problem.operands} intervalMs={flashIntervalMs} />
          )}
        </>
      }
      instrument={
        rules.input === 'abacus' ? <MarkedBeads answer={answer} rodCount={rodCount} /> : undefined
      }
      actions={
        <>
          <Button
            guarded
            testID="show-me"
            kind="secondary"
            label={t('coach.showMe')}
            onPress={() => setShowing(true)}
            style={styles.minor}
          />
          {next}
        </>
      }
    />
  );
}

/** The beads as the child left them, with the wrong rods marked. */
function MarkedBeads({
  answer: { problem, reading },
  rodCount,
}: {
  answer: Answer;
  rodCount: number;
}): ReactElement {
  const given = reading ?? readTyped(0);
  const abacus = useAbacus(rodCount, beadsOf(given));
  return (
    <Abacus
      locked
      controller={abacus}
      markedRod={quotientRod(problem)}
      wrongDigits={wrongDigits(problem, given)}
    />
  );
}

const styles = StyleSheet.create({ minor: { flex: 1 }, main: { flex: 2 } });
