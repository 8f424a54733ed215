import { useState, type ReactElement } from 'react';

import type { Problem } from '@/core/problem';
import { ProblemView } from '@/ui/problem-view';

/** The problem, where a tap on a term keeps the child's place. */
export function WrittenProblem({ problem }: { problem: Problem }): ReactElement {
  const [place, setPlace] = useState<number>();
  return (
    <ProblemView
      problem={problem}
      activeTerm={place}
      onTermPress={(term) => setPlace(term === place ? undefined : term)}
    />
  );
}
