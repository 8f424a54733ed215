import { useMemo } from 'react';

import { useMovePlayer, type AbacusController, type MovePlayer } from '@/abacus';
import { solve } from '@/core/coach/solution';
import { writeNumber } from '@/core/number/digits';
import { answerOf, type Task } from '@/core/tasks/task';
import { useTranslation } from '@/i18n';

import type { CoachCardProps } from './coach-card';
import { reasonWords, strokeWords } from './words';

export interface Demonstration {
  readonly card: CoachCardProps;
  readonly player: MovePlayer;
}

function scriptOf(task: Task, fromStage: number) {
  const lines = solve(task).flatMap((part) =>
    part.steps.flatMap((step) => step.moves.map((move) => ({ part, step, move }))),
  );
  return {
    lines,
    startValue: '0' as const,
    moves: lines.map(({ move }) => move),
    startIndex: lines.findIndex(({ part }) => part.stage === fromStage),
  };
}

/** Once it is given a task, plays the teacher's moves, each with its finger and its reason. */
export function useDemonstration(
  abacus: AbacusController,
  task: Task | undefined,
  fromStage = 0,
): Demonstration | undefined {
  const { t } = useTranslation();
  const script = useMemo(() => task && scriptOf(task, fromStage), [task, fromStage]);
  const player = useMovePlayer(abacus, script);
  if (!task) return undefined;

  const now = script?.lines[player.index];
  const lead = now
    ? reasonWords(t, now.part, now.step)
    : t('coach.done', { answer: writeNumber(answerOf(task)) });
  return {
    player,
    card: { task, stage: now?.part.stage, lead, detail: strokeWords(t, player.cues) },
  };
}
