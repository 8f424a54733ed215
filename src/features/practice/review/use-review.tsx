import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Answer } from '@/core/answer';
import { diagnose } from '@/core/coach/diagnosis';
import { readTyped, wrongDigits, type WrongDigit } from '@/core/marking';
import type { Rules } from '@/core/rules';
import { Demonstration, SlipCard } from '@/features/coach';
import { FlashReview } from '@/features/flash';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/button';
import { useStateFor } from '@/ui/use-state-for';

import { AnswerPair } from './answer-pair';

export interface Mistake {
  readonly answer: Answer;
  readonly nextLabel: string;
  readonly onNext: () => void;
}

export interface Review {
  readonly panel: ReactElement;
  readonly actions: ReactElement;
  readonly wrongDigits: readonly WrongDigit[];
  /** Takes the place of the whole bench once the child has asked to be shown. */
  readonly demonstration: ReactElement | false;
}

/** Mistake Review in parts, so that a session can set them around the beads that are already there. */
export function useReview(mistake: Mistake | undefined, rules: Rules): Review | undefined {
  const { t } = useTranslation();
  const [isShowing, setShowing] = useStateFor(mistake?.answer, () => false);
  if (!mistake) return undefined;

  const { answer, nextLabel, onNext } = mistake;
  const { problem, reading } = answer;
  const { rodCount, flashIntervalMs } = rules;
  const diagnosis = diagnose(answer);
  const pair = <AnswerPair answer={answer} />;
  const next = (
    <Button
      key="next"
      guarded
      testID="next"
      label={nextLabel}
      onPress={onNext}
      style={styles.main}
    />
  );
  return {
    wrongDigits: wrongDigits(problem, reading ?? readTyped(0)),
    panel: (
      <>
        {pair}
        {flashIntervalMs === undefined ? (
          <SlipCard answer={answer} diagnosis={diagnosis} isTyped={rules.input !== 'abacus'} />
        ) : (
          <FlashReview terms={problem.operands} intervalMs={flashIntervalMs} />
        )}
      </>
    ),
    actions: (
      <>
        <Button
          guarded
          testID="show-me"
          kind="secondary"
          label={t('coach.showMe')}
          onPress={() => setShowing(() => true)}
          style={styles.minor}
        />
        {next}
      </>
    ),
    demonstration: isShowing && (
      <Demonstration
        problem={problem}
        rodCount={rodCount}
        fromStage={diagnosis?.stage}
        heading={pair}
        action={next}
      />
    ),
  };
}

const styles = StyleSheet.create({ minor: { flex: 1 }, main: { flex: 2 } });
