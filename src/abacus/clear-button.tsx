import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Decimal } from '@/core/number/decimal';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { SignButton } from '@/ui/controls/sign-button';
import { useStateFor } from '@/ui/state/use-state-for';

import type { AbacusController } from './controller';

/** Clears the beads, then offers to bring them back until the next move. */
export function ClearButton({
  controller,
  locked = false,
  isSign = false,
  style,
}: {
  controller: AbacusController;
  locked?: boolean;
  /** A sign in place of its word. */
  isSign?: boolean;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const [cleared, setCleared] = useStateFor<Decimal>(controller, () => '0');
  const canUndo = cleared !== '0';
  useEffect(
    () => (canUndo ? controller.subscribe(() => setCleared(() => '0')) : undefined),
    [controller, canUndo, setCleared],
  );

  function swap(): void {
    if (locked) return;
    const before = controller.value();
    controller.set(cleared);
    setCleared(() => before);
  }

  const sign = canUndo ? Undo2 : Eraser;
  const label = t(canUndo ? 'common.undo' : 'common.clear');
  const button = { testID: 'clear', label, onPress: swap, style };
  return isSign ? (
    <SignButton key={label} {...button} signs={[sign]} />
  ) : (
    <Button key={label} {...button} kind="minor" icon={sign} />
  );
}
