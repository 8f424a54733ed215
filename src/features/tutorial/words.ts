import type { Decimal } from '@/core/number/decimal';
import { placesOf } from '@/core/number/digits';
import { movesBetween } from '@/core/soroban/moves';
import { writeTask } from '@/core/tasks/task';
import type { TutorialStep } from '@/core/syllabus/tutorial';
import type { TFunction } from '@/i18n';
import { rodName } from '@/i18n/rod-names';

export function stepWords(
  t: TFunction,
  step: TutorialStep,
): { title: string; text: string; task: string } {
  const { start, change, targetValue: target } = step;
  const key = `tutorial.steps.${step.index}` as 'tutorial.steps.1';
  const sum = writeTask({ op: 'list', operands: [start, change] });
  return {
    title: t(`${key}.title`),
    text: t(`${key}.text`),
    task: start === '0' ? t('tutorial.set', { target }) : t('tutorial.make', { sum, target }),
  };
}

/** Says what was set, and the first move that would mend it. */
export function hintWords(t: TFunction, value: Decimal, target: Decimal): string {
  const [{ rod, amount } = { rod: 0, amount: 0 }] = movesBetween(value, target);
  const ones = t(amount > 0 ? 'tutorial.hint.up' : 'tutorial.hint.back', {
    count: Math.abs(amount),
  });
  const five = t(amount > 0 ? 'tutorial.hint.fiveDown' : 'tutorial.hint.fiveUp');
  return [
    t('tutorial.hint.is', { value }),
    placesOf(value, target).length > 1 && t('tutorial.hint.onRod', { rod: rodName(t, rod) }),
    Math.abs(amount) === 5 ? five : ones,
  ]
    .filter(Boolean)
    .join(' ');
}
