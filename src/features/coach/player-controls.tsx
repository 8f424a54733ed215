import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactElement } from 'react';

import type { MovePlayer } from '@/abacus';
import { useTranslation } from '@/i18n';
import { IconButton } from '@/ui/controls/button';

const LOOK = { tone: 'card', color: 'accent', style: { flex: 0.8 } } as const;

export function PlayerControls({ player }: { player: MovePlayer }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        {...LOOK}
        testID="step-back"
        worksAs="stepper"
        icon={StepBack}
        label={t('coach.stepBack')}
        onPress={player.back}
      />
      <IconButton
        {...LOOK}
        testID="play-pause"
        icon={player.isPlaying ? Pause : Play}
        label={t(player.isPlaying ? 'coach.pause' : 'coach.play')}
        onPress={player.isPlaying ? player.pause : player.play}
      />
      <IconButton
        {...LOOK}
        testID="step-forward"
        worksAs="stepper"
        icon={StepForward}
        label={t('coach.step')}
        onPress={player.step}
      />
    </>
  );
}
