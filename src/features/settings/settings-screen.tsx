import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';

import { AnimalDialog } from '@/features/learners';
import { proDetail } from '@/features/pro';
import { LANGUAGES, useTranslation } from '@/i18n';
import { useShopState } from '@/purchases';
import { useChangeSettings, useLearner, useSettings } from '@/records';
import { Portrait } from '@/ui/art/portrait';
import { Choices } from '@/ui/controls/choices';
import { Header } from '@/ui/layout/header';
import { LinkRow } from '@/ui/controls/link-row';
import { ScrollScreen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { SwitchRow } from '@/ui/controls/switch-row';
import { Text } from '@/ui/theme/text';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const change = useChangeSettings();
  const { pro } = useShopState();
  const { picture } = useLearner();
  const [isPicking, setPicking] = useState(false);
  const open = (path: string) => () => router.navigate(path);
  return (
    <ScrollScreen header={<Header title={t('settings.title')} />}>
      <LinkRow
        testID="my-animal"
        picture={<Portrait animal={picture} size={40} />}
        label={t('learners.pickAnimal')}
        detail={t(`learners.pictures.${picture}`)}
        onPress={() => setPicking(true)}
      />
      {isPicking && <AnimalDialog onClose={() => setPicking(false)} />}
      <SwitchRow
        testID="vibration"
        icon={Vibrate}
        label={t('settings.vibration')}
        value={settings.vibration}
        onChange={(vibration) => change({ vibration })}
      />
      <SwitchRow
        testID="sound"
        icon={Volume}
        label={t('settings.sound')}
        value={settings.sound}
        onChange={(sound) => change({ sound })}
      />
      <Section title={t('settings.language')}>
        <Choices
          label={t('settings.language')}
          options={(['device', ...LANGUAGES] as const).map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
            testID: `language-${value}`,
          }))}
          value={settings.language}
          onChange={(language) => change({ language })}
        />
      </Section>
      <Section title={t('pro.title')}>
        <LinkRow
          testID="pro-status"
          icon={KeyRound}
          tint="amber"
          label={t(pro.active ? 'pro.active' : 'pro.inactive')}
          detail={pro.active ? proDetail(t, pro) : t('pro.pitch')}
          onPress={open('/pro')}
        />
        <LinkRow
          testID="restore-purchases"
          icon={RotateCcw}
          tint="amber"
          label={t('settings.restore')}
          onPress={open('/pro')}
        />
      </Section>
      <Section title={t('settings.forParents')}>
        <LinkRow
          testID="learners"
          icon={Users}
          tint="pine"
          label={t('learners.title')}
          detail={t('learners.detail')}
          onPress={open('/learners')}
        />
        <LinkRow
          testID="starting-point"
          icon={MapPin}
          tint="pine"
          label={t('startingPoint.title')}
          detail={t('startingPoint.detail')}
          onPress={open('/starting-point')}
        />
        <LinkRow
          testID="worksheets"
          icon={Printer}
          tint="pine"
          label={t('print.worksheets')}
          onPress={open('/worksheets')}
        />
        <LinkRow
          testID="reset-records"
          icon={Trash}
          tint="vermilion"
          label={t('learners.reset')}
          onPress={open('/reset')}
        />
        <LinkRow
          testID="about"
          icon={Info}
          label={t('settings.about.title')}
          onPress={open('/about')}
        />
      </Section>
      <Text role="note" variant="caption" color="inkSoft">
        {t('settings.recordsStay')}
      </Text>
    </ScrollScreen>
  );
}
