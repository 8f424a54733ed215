import { startTransition, useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AbacusController } from '@/abacus';
import {
  arrowDelayMs,
  followBeads,
  GUIDE_START,
  nextStroke,
  type GuidePosition,
} from '@/core/coach/guide';
import { solve } from '@/core/coach/solution';
import type { BeadMove } from '@/core/soroban/moves';
import type { Problem } from '@/core/tasks/task';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';
import { useStateFor } from '@/ui/state/use-state-for';

import { Advice } from './advice';
import { reasonWords, strokeWords } from './words';

interface Guide {
  readonly activeTerm: number | undefined;
  readonly cues: readonly BeadMove[];
  readonly panel: ReactElement;
}

/** Walks the child through a problem, move by move. */
export function useGuide(problem: Problem, abacus: AbacusController, problemsRight: number): Guide {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const script = useMemo(
    () => solve(problem).flatMap((part) => part.steps.map((step) => ({ part, step }))),
    [problem],
  );
  const [position, setPosition] = useStateFor(abacus, () => GUIDE_START);
  const [waitedAt, setWaitedAt] = useStateFor<GuidePosition | undefined>(abacus, () => undefined);

  useEffect(() => {
    const steps = script.map(({ step }) => step);
    // As a transition, so that the bead is drawn before the words are.
    return abacus.subscribe(({ cause, value }) =>
      startTransition(() => setPosition((old) => followBeads(steps, old, value, cause === 'set'))),
    );
  }, [abacus, script, setPosition]);

  const delayMs = arrowDelayMs(problemsRight);
  useEffect(() => {
    if (delayMs === 0) return;
    const timer = setTimeout(() => setWaitedAt(() => position), delayMs);
    return () => clearTimeout(timer);
  }, [position, delayMs, setWaitedAt]);

  const now = script[position.index];
  const showsArrow = now && !position.isOff && (delayMs === 0 || waitedAt === position);
  const cues = showsArrow ? nextStroke(now.step, position.goodValue) : [];
  return {
    activeTerm: now?.part.stage,
    cues,
    panel: (
      <View style={[styles.panel, isTablet && styles.roomy]}>
        <View style={styles.words}>
          <Advice
            lead={now ? reasonWords(t, now.part, now.step) : t('coach.doneCheck')}
            detail={position.isOff ? t('coach.offTrack') : strokeWords(t, cues)}
          />
        </View>
        {position.isOff && (
          <Button
            testID="undo-move"
            label={t('common.undo')}
            onPress={() => abacus.set(position.goodValue)}
            style={styles.undo}
          />
        )}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  roomy: { paddingHorizontal: space.md, paddingBottom: space.sm },
  words: { flex: 1 },
  undo: { minWidth: 72 },
});
