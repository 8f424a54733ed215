import { useMemo } from 'react';

import { Abacus, type AbacusController } from '@/abacus';
import type { Answer } from '@/core/session/answer';
import { diagnose } from '@/core/coach/diagnosis';
import { quotientRod, readTyped, wrongDigits } from '@/core/session/marking';
import type { Rules } from '@/core/planners/rules';
import { SlipCard, useDemonstration } from '@/features/coach';
import { FlashReview } from '@/features/flash';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { useStateFor } from '@/ui/state/use-state-for';
import { ACTION, type WorkbenchProps } from '@/ui/layout/workbench';

import { AnswerPair } from './answer-pair';

export interface Mistake {
  readonly answer: Answer;
  readonly nextLabel: string;
  readonly onNext: () => void;
}

const NO_ANSWER = readTyped(0);

/** Mistake Review as the parts of a bench, so that a session's abacus stays in place through it. */
export function useReview(
  mistake: Mistake | undefined,
  { input, flashIntervalMs }: Rules,
  abacus: AbacusController,
): WorkbenchProps | undefined {
  const { t } = useTranslation();
  const answer = mistake?.answer;
  const [isShowing, setShowing] = useStateFor(answer, () => false);
  const diagnosis = useMemo(() => answer && diagnose(answer), [answer]);
  const demonstration = useDemonstration(
    abacus,
    isShowing ? answer?.problem : undefined,
    diagnosis?.stage,
  );
  if (!answer) return undefined;

  const { problem, reading } = answer;
  const explanation =
    flashIntervalMs === undefined ? (
      <SlipCard answer={answer} diagnosis={diagnosis} isTyped={input !== 'abacus'} />
    ) : (
      <FlashReview terms={problem.operands} intervalMs={flashIntervalMs} />
    );
  const beads = (
    <Abacus
      locked
      controller={abacus}
      markedRod={quotientRod(problem)}
      cues={demonstration?.cues}
      wrongDigits={demonstration ? undefined : wrongDigits(problem, reading ?? NO_ANSWER)}
    />
  );
  return {
    panel: (
      <>
        <AnswerPair answer={answer} />
        {demonstration?.card ?? explanation}
      </>
    ),
    instrument: demonstration || input === 'abacus' ? beads : undefined,
    actions: (
      <>
        {demonstration?.controls ?? (
          <Button
            testID="show-me"
            kind="secondary"
            label={t('coach.showMe')}
            onPress={() => setShowing(() => true)}
            style={ACTION.minor}
          />
        )}
        <Button
          key="next"
          testID="next"
          label={mistake.nextLabel}
          onPress={mistake.onNext}
          style={ACTION.main}
        />
      </>
    ),
  };
}
