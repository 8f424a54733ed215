import type { ReactElement } from 'react';

import { FlashStage } from '@/features/flash';
import { useTranslation } from '@/i18n';

import { MistakeReview } from './review/mistake-review';
import { currentProblem, outcomeOf } from './session/round';
import type { SessionSnapshot } from './session/session-machine';
import type { Session } from './session/use-session';
import { SkipButton } from './skip-button';
import { AbacusWork, GuidedWork } from './work/abacus-work';
import { FadedWork } from './work/faded-work';
import { KeypadWork } from './work/keypad-work';
import type { WorkProps } from './work/work';

/** Shows whatever the machine's state calls for: the flash, the work, or the review. */
export function SessionStage({ state, send }: Session): ReactElement | null {
  const { t } = useTranslation();
  const round = state.context;
  const { rules, index } = round;
  const problem = currentProblem(round);
  const answer = round.answers[index];

  if (state.matches({ running: 'held' })) return null;
  if (state.matches({ running: 'flashing' }) && rules.flashIntervalMs !== undefined) {
    return (
      <FlashStage
        terms={problem.operands}
        intervalMs={rules.flashIntervalMs}
        onShowing={() => send({ type: 'FIRST_TERM' })}
        onDone={() => send({ type: 'LAST_TERM' })}
      />
    );
  }

  const mistake =
    state.matches({ running: 'review' }) && answer
      ? { answer, nextLabel: t('common.next'), onNext: () => send({ type: 'NEXT' }) }
      : undefined;
  const work: WorkProps = {
    problem,
    rules,
    phase: phaseOf(state),
    onSubmit: (submission) => send({ type: 'ANSWER', ...submission }),
    skipButton: rules.limitMs !== undefined && <SkipButton key={index} state={state} send={send} />,
  };
  const beadWork = { ...work, answer, mistake };
  if (rules.isGuided) return <GuidedWork {...beadWork} streak={outcomeOf(round).correct} />;
  if (rules.input === 'abacus') return <AbacusWork {...beadWork} />;
  if (mistake) return <MistakeReview {...mistake} rules={rules} />;
  return rules.fade ? <FadedWork key={index} {...work} /> : <KeypadWork key={index} {...work} />;
}

function phaseOf(state: SessionSnapshot): WorkProps['phase'] {
  if (state.matches({ running: { answering: 'due' } })) return 'due';
  return state.matches({ running: 'ringed' }) ? 'right' : 'open';
}
