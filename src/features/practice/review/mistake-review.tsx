import type { ReactElement } from 'react';

import { useAbacus } from '@/abacus';
import type { Rules } from '@/core/rules';
import { Workbench } from '@/ui/workbench';

import { useReview, type Mistake } from './use-review';

/** A review on a screen of its own. */
export function MistakeReview({
  rules,
  ...mistake
}: Mistake & { rules: Rules }): ReactElement | undefined {
  const review = useReview(mistake, rules, useAbacus(rules.rodCount));
  return review && <Workbench {...review} />;
}
