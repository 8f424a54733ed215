import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { useStateFor } from '@/ui/state/use-state-for';

import type { AbacusController } from './controller';

/** Clears the beads, then offers to bring them back until the next move. */
export function ClearButton({
  controller,
  style,
}: {
  controller: AbacusController;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const [cleared, setCleared] = useStateFor(controller, () => 0);
  useEffect(
    () => (cleared === 0 ? undefined : controller.subscribe(() => setCleared(() => 0))),
    [controller, cleared, setCleared],
  );

  function clear(): void {
    const before = controller.value();
    controller.set(0);
    setCleared(() => before);
  }

  return cleared === 0 ? (
    <Button
      key="clear"
      testID="clear"
      kind="secondary"
      label={t('common.clear')}
      onPress={clear}
      style={style}
    />
  ) : (
    <Button
      key="undo"
      testID="clear"
      kind="secondary"
      label={t('common.undo')}
      onPress={() => controller.set(cleared)}
      style={style}
    />
  );
}
