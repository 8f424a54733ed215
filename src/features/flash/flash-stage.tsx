import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Decimal } from '@/core/number/decimal';
import type { FlashCue } from '@/core/session/flash-schedule';
import { useSound } from '@/platform/sound';
import { useSize } from '@/ui/layout/use-size';

import { Projector } from './projector';
import { termSize } from './term-size';

interface FlashStageProps {
  terms: readonly Decimal[];
  intervalMs: number;
  /** Called as the first term appears. */
  onShowing?: () => void;
  onDone: () => void;
}

/** Counts down and flashes the terms, once. Mount it anew to start again. */
export function FlashStage({
  terms,
  intervalMs,
  onShowing,
  onDone,
}: FlashStageProps): ReactElement {
  // A browser may refuse the wake lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [stage, measured] = useSize();
  const tick = useSound('tick');

  // The projector is given one lasting function, so that a render never disturbs its frames.
  const latest = useRef({ tick, onShowing, onDone });
  useEffect(() => {
    latest.current = { tick, onShowing, onDone };
  });
  const onCue = useCallback((cue: FlashCue) => {
    if (cue.kind === 'term') latest.current.tick();
    if (cue.kind === 'term' && cue.index === 0) latest.current.onShowing?.();
    if (cue.kind === 'done') latest.current.onDone();
  }, []);

  return (
    <View testID="flash-stage" style={styles.stage} {...measured}>
      {stage && (
        <Projector
          terms={terms}
          intervalMs={intervalMs}
          termSize={termSize(stage, terms, intervalMs)}
          onCue={onCue}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, alignSelf: 'stretch', userSelect: 'none' } });
