import type { ReactElement } from 'react';

import { Abacus, useAbacus } from '@/abacus';
import { beadsOf, quotientRod } from '@/core/marking';
import type { Rules } from '@/core/rules';
import { Workbench } from '@/ui/workbench';

import { useReview, type Mistake } from './use-review';

/** A review on a screen of its own. Work on the abacus is shown with the beads as they were left. */
export function MistakeReview({ rules, ...mistake }: Mistake & { rules: Rules }): ReactElement {
  const { problem, reading } = mistake.answer;
  const abacus = useAbacus(rules.rodCount, reading ? beadsOf(reading) : 0, mistake.answer);
  const review = useReview(mistake, rules);
  const beads = (
    <Abacus
      locked
      controller={abacus}
      markedRod={quotientRod(problem)}
      wrongDigits={review?.wrongDigits}
    />
  );
  return (
    review?.demonstration || (
      <Workbench
        panel={review?.panel}
        instrument={rules.input === 'abacus' ? beads : undefined}
        actions={review?.actions}
      />
    )
  );
}
