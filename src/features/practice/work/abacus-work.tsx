import type { ReactElement } from 'react';

import { useAbacus } from '@/abacus';
import { writeProblem } from '@/core/tasks/task';
import { useGuide } from '@/features/coach';
import { SpokenList } from '@/features/read-aloud';
import { ProblemView } from '@/ui/figures/problem-view';

import { BeadBench, type BeadWorkProps } from './bead-bench';
import { WrittenProblem } from './written-problem';

export function AbacusWork(props: BeadWorkProps): ReactElement {
  const { problem, rules } = props;
  const abacus = useAbacus(rules.rodCount, 0, problem);
  return (
    <BeadBench {...props} abacus={abacus}>
      {rules.isReadAloud ? (
        <SpokenList key={writeProblem(problem)} terms={problem.operands} />
      ) : (
        <WrittenProblem problem={problem} />
      )}
    </BeadBench>
  );
}

export function GuidedWork({ streak, ...props }: BeadWorkProps & { streak: number }): ReactElement {
  const abacus = useAbacus(props.rules.rodCount, 0, props.problem);
  const guide = useGuide(props.problem, abacus, streak);
  return (
    <BeadBench {...props} abacus={abacus} cues={guide.cues}>
      <ProblemView problem={props.problem} activeTerm={guide.activeTerm} />
      {guide.panel}
    </BeadBench>
  );
}
