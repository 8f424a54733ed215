import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_FLASH_LIMITS } from '@/core/syllabus/dan';
import { HARDEST_FREE_GRADE } from '@/core/syllabus/grades';
import { useTranslation } from '@/i18n';
import { usePreferences } from '@/records';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { useFlashStart } from './flash-row';

const DIALS = [
  { dial: 'digits', step: 1, unit: 1 },
  { dial: 'terms', step: 1, unit: 1 },
  { dial: 'intervalMs', step: 100, unit: 1000 },
] as const;

export function FreeSetting(): ReactElement {
  const { t } = useTranslation();
  const [{ freeFlash: setting }, prefer] = usePreferences();
  const { isLocked, start } = useFlashStart(setting);
  return (
    <Card>
      {DIALS.map(({ dial, step, unit }) => {
        const name = t(`flash.plus.${dial}`);
        const value = setting[dial];
        const { min, max } = FREE_FLASH_LIMITS[dial];
        const turn = (by: number) => () =>
          prefer({ freeFlash: { ...setting, [dial]: value + by } });
        return (
          <View key={dial} style={styles.dial}>
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
            <IconButton
              testID={`${dial}-less`}
              worksAs="stepper"
              tone="sunken"
              icon={Minus}
              label={t('flash.plus.less', { name })}
              disabled={value <= min}
              onPress={turn(-step)}
            />
            <Text
              testID={`${dial}-value`}
              role="status"
              variant="title"
              centered
              style={styles.value}
            >
              {value / unit}
            </Text>
            <IconButton
              testID={`${dial}-more`}
              worksAs="stepper"
              tone="sunken"
              icon={Plus}
              label={t('flash.plus.more', { name })}
              disabled={value >= max}
              onPress={turn(step)}
            />
          </View>
        );
      })}
      {isLocked && (
        <Text variant="caption" color="inkSoft">
          {t('flash.plus.beyondFree', { grade: HARDEST_FREE_GRADE })}
        </Text>
      )}
      <Button
        testID="start"
        label={t(isLocked ? 'practice.locked.unlock' : 'common.start')}
        onPress={start}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  dial: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
  value: { minWidth: 56 },
});
