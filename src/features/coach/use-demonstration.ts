import { useMemo } from 'react';

import { useMovePlayer, type AbacusController, type MovePlayer } from '@/abacus';
import type { Line } from '@/core/coach/follow/lines';
import { lessonAt, type Lesson } from '@/core/coach/replays';
import { writeNumber } from '@/core/number/digits';
import type { DigitStep } from '@/core/soroban/moves';
import type { Part } from '@/core/tasks/solution';
import type { Task } from '@/core/tasks/task';
import { useTranslation } from '@/i18n';

import { stepCaption, type Caption } from './captions';
import { answerCaption } from './reading-captions';

export interface Demonstration {
  readonly player: MovePlayer;
  /** It stays for all the strokes of a step. */
  readonly caption: Caption;
  /** What the next stroke belongs to. Undefined at the end. */
  readonly part?: Part;
  readonly step?: DigitStep;
}

function scriptOf({ parts, first, isWhole }: Lesson) {
  const beats = parts.flatMap((part, at) =>
    part.steps.flatMap((step) => step.moves.map((move) => ({ at, part, step, move }))),
  );
  return {
    beats,
    startValue: parts[0]?.before ?? '0',
    moves: beats.map(({ move }) => move),
    startIndex: beats.filter(({ at }) => at < first).length,
    isWhole,
    total: parts.at(-1)?.after ?? '0',
  };
}

/** Once it is given a task, plays the teacher's moves: from the start, or from a line that slipped. */
export function useDemonstration(
  abacus: AbacusController,
  task: Task | undefined,
  line?: Line,
): Demonstration | undefined {
  const { t } = useTranslation();
  const script = useMemo(
    () => task && scriptOf(lessonAt(task, line, abacus)),
    [task, line, abacus],
  );
  const player = useMovePlayer(abacus, script);
  if (!task || !script) return undefined;

  const { part, step } = script.beats[player.index] ?? {};
  const done = script.isWhole
    ? answerCaption(t, task)
    : { lead: t('coach.done', { answer: writeNumber(script.total) }), detail: '' };
  return { player, part, step, caption: part ? stepCaption(t, part, step) : done };
}
