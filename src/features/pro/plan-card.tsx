import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '@/i18n';
import type { Offering } from '@/purchases';
import { Badge } from '@/ui/layout/badge';
import { Tappable } from '@/ui/controls/tappable';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

interface PlanCardProps {
  offering: Offering;
  isChosen: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PlanCard({
  offering: { plan, price, hasTrial },
  isChosen,
  onPress,
  style,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const Tick = isChosen ? CircleCheck : Circle;
  const billed = t(`pro.billed.${plan}`, { price });
  return (
    <Tappable
      testID={`plan-${plan}`}
      role="radio"
      aria-checked={isChosen}
      label={[t(`pro.${plan}`), billed, hasTrial && t('pro.trial')].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, { borderColor: isChosen ? palette.accent : palette.card }, style]}
    >
      <Tick aria-hidden color={palette.accent} size={24} style={styles.tick} />
      <View style={styles.words}>
        <View style={styles.name}>
          <Text color="inkSoft">{t(`pro.${plan}`)}</Text>
          {hasTrial && <Badge testID="trial-badge">{t('pro.trial')}</Badge>}
        </View>
        <Text variant="heading">{billed}</Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 2,
  },
  tick: { flexShrink: 0 },
  words: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
