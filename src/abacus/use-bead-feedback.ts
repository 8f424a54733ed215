import { useEffect } from 'react';

import { useHaptics } from '@/platform/haptics';
import { useSound } from '@/platform/sound';

import type { AbacusController } from './controller';

/** Beads click whoever moves them, and only the child's own moves are felt. */
export function useBeadFeedback(controller: AbacusController): void {
  const vibrate = useHaptics();
  const click = useSound('click');
  useEffect(() => {
    let heard = controller.value();
    return controller.subscribe(({ cause }) => {
      if (controller.value() === heard) return;
      heard = controller.value();
      click();
      if (cause === 'touch') vibrate();
    });
  }, [controller, vibrate, click]);
}
