import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Abacus, ClearButton, useAbacus, type AbacusController } from '@/abacus';
import { quotientRod, readBeads } from '@/core/marking';
import type { BeadMove } from '@/core/moves';
import { useGuide } from '@/features/coach';
import { SpokenList } from '@/features/read-aloud';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/button';
import { ProblemView } from '@/ui/problem-view';
import { ProblemCard } from '@/ui/problem-card';
import { Text } from '@/ui/text';
import { Workbench } from '@/ui/workbench';

import { useTrace } from './use-trace';
import { useSubmitWhenDue, type WorkProps } from './work';
import { WrittenProblem } from './written-problem';

export function AbacusWork(props: WorkProps): ReactElement {
  const { problem, rules } = props;
  const abacus = useAbacus(rules.rodCount);
  return (
    <BeadBench {...props} abacus={abacus}>
      {rules.isReadAloud ? (
        <SpokenList terms={problem.operands} />
      ) : (
        <WrittenProblem problem={problem} />
      )}
    </BeadBench>
  );
}

export function GuidedWork({ streak, ...props }: WorkProps & { streak: number }): ReactElement {
  const abacus = useAbacus(props.rules.rodCount);
  const guide = useGuide(props.problem, abacus, streak);
  return (
    <BeadBench {...props} abacus={abacus} cues={guide.cues}>
      <ProblemView problem={props.problem} activeTerm={guide.activeTerm} />
      {guide.panel}
    </BeadBench>
  );
}

interface BeadBenchProps extends WorkProps {
  abacus: AbacusController;
  cues?: readonly BeadMove[];
  children: ReactNode;
}

function BeadBench({
  problem,
  phase,
  onSubmit,
  skipButton,
  abacus,
  cues,
  children,
}: BeadBenchProps): ReactElement {
  const { t } = useTranslation();
  const readTrace = useTrace(abacus);
  const [isNudging, setNudging] = useState(false);
  useEffect(
    () => (isNudging ? abacus.subscribe(() => setNudging(false)) : undefined),
    [abacus, isNudging],
  );

  function submit(): void {
    const beads = abacus.value();
    onSubmit({ reading: beads === 0 ? null : readBeads(problem, beads), trace: readTrace() });
  }
  useSubmitWhenDue(phase, submit);

  // No answer is 0, so a clear abacus is not one: a stray second tap can never mark a problem.
  const check = (): void => (abacus.value() === 0 ? setNudging(true) : submit());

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
          <ClearButton controller={abacus} style={styles.minor} />
          {skipButton}
          <Button testID="check" label={t('common.check')} onPress={check} style={styles.main} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ minor: { flex: 1 }, main: { flex: 2 } });
