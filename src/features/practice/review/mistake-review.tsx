import type { ReactElement } from 'react';

import { useAbacus } from '@/abacus';
import type { Rules } from '@/core/planners/rules';
import { Workbench } from '@/ui/layout/workbench';

import { useAnswerOnBeads } from '../use-answer-on-beads';
import { useReview, type Mistake } from './use-review';

/** A review on a screen of its own. */
export function MistakeReview({
  rules,
  ...mistake
}: Mistake & { rules: Rules }): ReactElement | undefined {
  const abacus = useAbacus(rules.rodCount);
  useAnswerOnBeads(abacus, mistake.answer);
  const review = useReview(mistake, rules, abacus);
  return review && <Workbench {...review} />;
}
