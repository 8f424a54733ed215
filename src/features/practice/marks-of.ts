import type { MarkKind } from '@/ui/art/mark';

import type { Round } from './session/round';

/** An examination shows only what is answered, never what is right. */
export function marksOf({ answers, rules }: Round, currentIndex?: number): MarkKind[] {
  return answers.map((answer, index) => {
    if (!answer) return index === currentIndex ? 'current' : 'waiting';
    if (rules.marksAtEnd) return 'answered';
    return answer.isCorrect ? 'right' : 'wrong';
  });
}
