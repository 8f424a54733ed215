import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AnimalDialog, LearnerSwitcher } from '@/features/learners/on-home';
import { useTranslation } from '@/i18n';
import { useLearner, useLearners } from '@/records';
import { IconButton } from '@/ui/controls/button';
import { ScrollScreen } from '@/ui/layout/screen';
import { LayoutContext, useGutter, useLayout } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { GradePicker } from './grade-picker';
import { Tiles } from './tiles';
import { TodayCard } from './today-card';
import { useTodayCard } from './use-today-card';

/** What Home needs for its roomier form, between the system's bars. */
const ROOMY_HEIGHT = 700;

export function HomeScreen(): ReactElement {
  const layout = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const isShort = useWindowDimensions().height - top - bottom < ROOMY_HEIGHT;
  return (
    <LayoutContext value={{ ...layout, isShort }}>
      <HomePage />
    </LayoutContext>
  );
}

function HomePage(): ReactElement {
  const { isLandscape } = useLayout();
  const gap = useGutter();
  const { picture } = useLearner();
  const today = useTodayCard();
  const [isPicking, setPicking] = useState(false);
  const shares = isLandscape ? BESIDE : STACKED;
  return (
    <ScrollScreen maxWidth={1400} header={<HomeHeader />}>
      <View style={[shares.page, { gap }]}>
        <View style={shares.today}>
          <TodayCard {...today} animal={picture} onPickAnimal={() => setPicking(true)} />
        </View>
        <View style={[shares.rest, { gap }]}>
          <GradePicker />
          <Tiles animal={picture} />
        </View>
      </View>
      {isPicking && <AnimalDialog onClose={() => setPicking(false)} />}
    </ScrollScreen>
  );
}

/** On a phone, siblings take the title's place, so any number of them costs no height. */
function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isAlone = useLearners().length === 1;
  return (
    <View style={[styles.header, isTablet && { gap: space.xl }]}>
      {(isAlone || isTablet) && (
        <Text role="heading" aria-level={1} variant="title" style={styles.title}>
          {t('common.appName')}
        </Text>
      )}
      <View style={styles.learners}>
        <LearnerSwitcher />
      </View>
      <IconButton
        testID="settings"
        icon={Settings}
        label={t('home.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const STACKED = StyleSheet.create({
  page: { flexGrow: 1 },
  today: { flexGrow: 2 },
  rest: { flexGrow: 1 },
});
const BESIDE = StyleSheet.create({
  page: { flexGrow: 1, flexDirection: 'row' },
  today: { width: 0, flexGrow: 9 },
  rest: { width: 0, flexGrow: 10 },
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1, paddingLeft: space.xs },
  learners: { flex: 1 },
});
