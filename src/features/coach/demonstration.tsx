import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Abacus, useAbacus, useMovePlayer } from '@/abacus';
import { solve } from '@/core/coach/solution';
import { quotientRod } from '@/core/marking';
import { answerOf, type Problem } from '@/core/problem';
import { useTranslation } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Workbench } from '@/ui/workbench';

import { CoachCard } from './coach-card';
import { reasonWords, strokeWords } from './words';

interface DemonstrationProps {
  problem: Problem;
  rodCount: number;
  /** The stage to begin at, from 0. */
  fromStage?: number;
  /** Stands above the coach's words. */
  heading?: ReactNode;
  /** The way on, beside the player's buttons. */
  action: ReactNode;
}

/** Plays the teacher's moves on the beads, each with its finger and its reason. */
export function Demonstration({
  problem,
  rodCount,
  fromStage = 0,
  heading,
  action,
}: DemonstrationProps): ReactElement {
  const { t } = useTranslation();
  const script = useMemo(
    () =>
      solve(problem).flatMap((part) =>
        part.steps.flatMap((step) => step.moves.map((move) => ({ part, step, move }))),
      ),
    [problem],
  );
  const startIndex = script.findIndex(({ part }) => part.stage === fromStage);
  const abacus = useAbacus(rodCount, script[startIndex]?.part.before);
  const player = useMovePlayer(
    abacus,
    0,
    script.map(({ move }) => move),
    startIndex,
  );
  const now = script[player.index];
  const button = { tone: 'card', color: 'accent', style: styles.control } as const;
  return (
    <Workbench
      panel={
        <>
          {heading}
          <CoachCard
            problem={problem}
            stage={now?.part.stage}
            lead={
              now
                ? reasonWords(t, now.part, now.step)
                : t('coach.done', { answer: answerOf(problem) })
            }
            detail={strokeWords(t, player.cues)}
          />
        </>
      }
      instrument={
        <Abacus locked controller={abacus} markedRod={quotientRod(problem)} cues={player.cues} />
      }
      actions={
        <>
          <IconButton
            {...button}
            testID="step-back"
            icon={StepBack}
            label={t('coach.stepBack')}
            onPress={player.back}
          />
          <IconButton
            {...button}
            testID="play-pause"
            icon={player.isPlaying ? Pause : Play}
            label={t(player.isPlaying ? 'coach.pause' : 'coach.play')}
            onPress={player.isPlaying ? player.pause : player.play}
          />
          <IconButton
            {...button}
            testID="step-forward"
            icon={StepForward}
            label={t('coach.step')}
            onPress={player.step}
          />
          {action}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ control: { flex: 0.8 } });
