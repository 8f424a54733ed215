import { useMemo, type ReactElement } from 'react';

import { useMovePlayer, type AbacusController } from '@/abacus';
import { solve } from '@/core/coach/solution';
import type { BeadMove } from '@/core/soroban/moves';
import { answerOf, type Problem } from '@/core/tasks/task';
import { useTranslation } from '@/i18n';

import { CoachCard } from './coach-card';
import { PlayerControls } from './player-controls';
import { reasonWords, strokeWords } from './words';

/** In parts, so that a screen can set them around the beads that are already there. */
interface Demonstration {
  readonly card: ReactElement;
  readonly cues: readonly BeadMove[];
  readonly controls: ReactElement;
}

function scriptOf(problem: Problem, fromStage: number) {
  const lines = solve(problem).flatMap((part) =>
    part.steps.flatMap((step) => step.moves.map((move) => ({ part, step, move }))),
  );
  return {
    lines,
    startValue: 0,
    moves: lines.map(({ move }) => move),
    startIndex: lines.findIndex(({ part }) => part.stage === fromStage),
  };
}

/** Once it is given a problem, plays the teacher's moves, each with its finger and its reason. */
export function useDemonstration(
  abacus: AbacusController,
  problem: Problem | undefined,
  fromStage = 0,
): Demonstration | undefined {
  const { t } = useTranslation();
  const script = useMemo(() => problem && scriptOf(problem, fromStage), [problem, fromStage]);
  const player = useMovePlayer(abacus, script);
  if (!problem) return undefined;

  const now = script?.lines[player.index];
  return {
    card: (
      <CoachCard
        problem={problem}
        stage={now?.part.stage}
        lead={
          now ? reasonWords(t, now.part, now.step) : t('coach.done', { answer: answerOf(problem) })
        }
        detail={strokeWords(t, player.cues)}
      />
    ),
    cues: player.cues,
    controls: <PlayerControls player={player} />,
  };
}
