import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Abacus, useAbacus } from '@/abacus';
import type { Answer } from '@/core/answer';
import { beadsOf, quotientRod, readTyped, wrongDigits } from '@/core/marking';
import type { Rules } from '@/core/rules';
import { useCoachReview } from '@/features/coach';
import { FlashReview } from '@/features/flash';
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
  const next = (
    <Button guarded testID="next" label={nextLabel} onPress={onNext} style={styles.next} />
  );
  if (rules.input === 'abacus')
    return <BeadReview answer={answer} rodCount={rules.rodCount} next={next} />;
  if (rules.flashIntervalMs === undefined) return <TypedReview answer={answer} next={next} />;
  return (
    <Workbench
      panel={
        <>
          <AnswerPair answer={answer} />
          <FlashReview terms={answer.problem.operands} intervalMs={rules.flashIntervalMs} />
        </>
      }
      actions={next}
    />
  );
}

interface ReviewProps {
  answer: Answer;
  next: ReactElement;
}

function BeadReview({ answer, rodCount, next }: ReviewProps & { rodCount: number }): ReactElement {
  const reading = answer.reading ?? readTyped(0);
  const abacus = useAbacus(rodCount, beadsOf(reading));
  const coach = useCoachReview(answer, abacus);
  return (
    <Workbench
      panel={
        <>
          <AnswerPair answer={answer} />
          {coach.panel}
        </>
      }
      instrument={
        <Abacus
          locked
          controller={abacus}
          markedRod={quotientRod(answer.problem)}
          wrongDigits={coach.isShowing ? [] : wrongDigits(answer.problem, reading)}
          cues={coach.cues}
        />
      }
      actions={
        <>
          {coach.actions}
          {next}
        </>
      }
    />
  );
}

function TypedReview({ answer, next }: ReviewProps): ReactElement {
  const coach = useCoachReview(answer);
  return (
    <Workbench
      panel={
        <>
          <AnswerPair answer={answer} />
          {coach.panel}
        </>
      }
      actions={
        <>
          {coach.actions}
          {next}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ next: { flex: 2 } });
