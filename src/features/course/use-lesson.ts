import { useEffect, useLayoutEffect } from 'react';

import type { AbacusController } from '@/abacus';
import { followBeads, guideAlong, guideThrough, handDelayMs } from '@/core/coach/guide';
import {
  answerBeat,
  guidedBeat,
  guidedPictures,
  partsOf,
  questionBeat,
  type Beat,
} from '@/core/coach/lesson/beats';
import type { Decimal } from '@/core/number/decimal';
import { isWrittenOut, type Item } from '@/core/session/item';
import type { Trace } from '@/core/soroban/trace';
import { answerOf } from '@/core/tasks/task';
import { useGuide, type Guidance } from '@/features/coach';
import { useTranslation, type TFunction } from '@/i18n';
import { useStateFor } from '@/ui/state/use-state-for';

import { stillScene, type Scene } from './scene';
import { useExample, type Example } from './use-example';
import { oneLine, wordsOf } from './words';

/** A guided child has this long to choose before the hand does, and longer with each right answer. */
const CHOOSING_MS = 2500;

interface Standing {
  readonly mark: 'right' | 'wrong' | undefined;
  /** In the session so far. */
  readonly problemsRight: number;
  /** What the child has done on the beads. */
  readonly trace: () => Trace;
}

export interface Lesson {
  readonly scene: Scene;
  readonly example: Example | undefined;
  readonly guide: Guidance | undefined;
  /** The answer is there to be seen. */
  readonly isAnswered: boolean;
  /** The choice that the hand is on. */
  readonly pointedChoice: Decimal | undefined;
}

/** The teaching of one item, whatever its help. Each item comes with an `abacus` of its own. */
export function useLesson(item: Item, abacus: AbacusController, standing: Standing): Lesson {
  const { t } = useTranslation();
  const { task, help, input, prompt } = item;
  const { mark, problemsRight, trace } = standing;
  const delayMs = handDelayMs(problemsRight);
  const example = useExample(item, abacus);
  const isOnBeads = input.kind === 'beads' || isWrittenOut(item);
  const guide = useGuide(
    abacus,
    help === 'guided' && isOnBeads && mark !== 'wrong' ? abacus : undefined,
    () =>
      task.op === 'set'
        ? followBeads(guideAlong({ task, parts: partsOf(item) }), abacus.value())
        : guideThrough(task, trace()),
    delayMs,
  );

  const pictured = prompt.kind === 'pictured' ? answerOf(task) : undefined;
  useLayoutEffect(() => pictured && abacus.set(pictured), [abacus, pictured]);

  const [hasWaited, setWaited] = useStateFor(abacus, () => false);
  const isChoosing = help === 'guided' && input.kind === 'choices' && !mark;
  const waitMs = CHOOSING_MS + delayMs + (('shownMs' in prompt && prompt.shownMs) || 0);
  useEffect(() => {
    if (!isChoosing) return;
    const timer = setTimeout(() => setWaited(() => true), waitMs);
    return () => clearTimeout(timer);
  }, [isChoosing, waitMs, setWaited]);

  const beat = example?.beat ?? problemBeat(item, mark);
  const isAnswered = beat.kind === 'answer' || mark !== undefined;
  return {
    scene: guide ? guidedScene(t, item, guide, abacus) : stillScene(beat, wordsOf(t, item, beat)),
    example,
    guide,
    isAnswered,
    pointedChoice: (example ? isAnswered : isChoosing && hasWaited) ? answerOf(task) : undefined,
  };
}

/** A right answer fills in the question's picture. It is gone too soon for new words. */
function problemBeat(item: Item, mark: Standing['mark']): Beat {
  const [question, answer] = [questionBeat(item), answerBeat(item.task)];
  if (mark === 'wrong') return answer;
  return mark && question.picture ? { ...question, picture: answer.picture } : question;
}

function guidedScene(
  t: TFunction,
  item: Item,
  { store }: Guidance,
  abacus: AbacusController,
): Scene {
  return {
    pictures: guidedPictures(item),
    subscribe: store.subscribe,
    getState() {
      const { part, step, lead, detail, undoTo } = store.getState();
      const beat = guidedBeat(item.task, part, step);
      if (!part || undoTo !== undefined) return { ...beat, lead, detail };
      const isAsking = item.isToShow && abacus.value() === '0';
      return { ...beat, ...(isAsking ? oneLine(t('course.say.showMe')) : wordsOf(t, item, beat)) };
    },
  };
}
