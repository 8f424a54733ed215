import type { ReactElement } from 'react';

import type { Problem } from '@/core/tasks/task';
import { ProblemView } from '@/ui/figures/problem-view';
import { useStateFor } from '@/ui/state/use-state-for';

/** The problem, where a tap on a term keeps the child's place. */
export function WrittenProblem({ problem }: { problem: Problem }): ReactElement {
  const [place, setPlace] = useStateFor<number | undefined>(problem, () => undefined);
  return (
    <ProblemView
      problem={problem}
      activeTerm={place}
      onTermPress={(term) => setPlace((old) => (term === old ? undefined : term))}
    />
  );
}
