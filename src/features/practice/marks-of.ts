import type { Session } from '@/core/session/session';
import type { MarkKind } from '@/ui/art/mark';

/** While a paper is being worked it shows only what is answered, never what is right. */
export function marksOf(
  { plan, attempts }: Pick<Session, 'plan' | 'attempts'>,
  currentIndex?: number,
): MarkKind[] {
  return attempts.map((attempt, index) => {
    if (!attempt) return index === currentIndex ? 'current' : 'waiting';
    if (plan.policy.marks === 'end' || plan.items[index]?.help === 'watch') return 'answered';
    return attempt.isCorrect ? 'right' : 'wrong';
  });
}
