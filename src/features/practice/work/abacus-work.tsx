import { useEffect, type ReactElement, type ReactNode } from 'react';

import { Abacus, ClearButton, useAbacus, type AbacusController } from '@/abacus';
import { quotientRod, readBeads } from '@/core/marking';
import type { BeadMove } from '@/core/moves';
import { writeProblem } from '@/core/problem';
import { useGuide } from '@/features/coach';
import { SpokenList } from '@/features/read-aloud';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/button';
import { ProblemView } from '@/ui/problem-view';
import { ProblemCard } from '@/ui/problem-card';
import { Text } from '@/ui/text';
import { useStateFor } from '@/ui/use-state-for';
import { ACTION, Workbench } from '@/ui/workbench';

import { useReview, type Mistake } from '../review/use-review';
import { useTrace } from './use-trace';
import { useSubmitWhenDue, type WorkProps } from './work';
import { WrittenProblem } from './written-problem';

interface BeadWorkProps extends WorkProps {
  /** Set while the answer that stands on the beads is under review. */
  mistake: Mistake | undefined;
}

/** One abacus stays in place through every problem and review of the session. */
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

interface BeadBenchProps extends BeadWorkProps {
  abacus: AbacusController;
  cues?: readonly BeadMove[];
  children: ReactNode;
}

function BeadBench({
  problem,
  rules,
  mistake,
  phase,
  onSubmit,
  skipButton,
  abacus,
  cues,
  children,
}: BeadBenchProps): ReactElement {
  const { t } = useTranslation();
  const review = useReview(mistake, rules, abacus);
  const readTrace = useTrace(abacus);
  const [isNudging, setNudging] = useStateFor(abacus, () => false);
  useEffect(
    () => (isNudging ? abacus.subscribe(() => setNudging(() => false)) : undefined),
    [abacus, isNudging, setNudging],
  );

  function submit(): void {
    const beads = abacus.value();
    onSubmit({ reading: beads === 0 ? null : readBeads(problem, beads), trace: readTrace() });
  }
  useSubmitWhenDue(phase, submit);

  // No answer is 0, so a clear abacus is not one: a stray second tap can never mark a problem.
  const check = (): void => (abacus.value() === 0 ? setNudging(() => true) : submit());

  if (review) return <Workbench {...review} />;
  return (
    <Workbench
      panel={
        <ProblemCard isRight={phase === 'right'}>
          {children}
          {isNudging && (
            <Text testID="nudge" role="alert" variant="label" color="accent" centered>
              {t('practice.setBeadsFirst')}
            </Text>
          )}
        </ProblemCard>
      }
      instrument={
        <Abacus
          controller={abacus}
          locked={phase !== 'open'}
          markedRod={quotientRod(problem)}
          cues={cues}
        />
      }
      actions={
        <>
          <ClearButton controller={abacus} style={ACTION.minor} />
          {skipButton}
          <Button testID="check" label={t('common.check')} onPress={check} style={ACTION.main} />
        </>
      }
    />
  );
}
