import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ResultProps } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { useLearner } from '@/records';
import { DayStamp } from '@/ui/art/seals';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';
import { HomeButton } from '@/ui/navigation/home-button';
import { sessionHref } from '@/ui/navigation/session-links';

import { useDayEnd } from './use-day-end';

export function DayEnd(result: ResultProps): ReactElement {
  const { t } = useTranslation();
  const { picture } = useLearner();
  const { ending, goOn, mock } = useDayEnd(result);
  return (
    <ScrollScreen>
      <Notice icon={Flag} title={t(`course.endings.${ending}`)}>
        {ending === 'stamped' && (
          <View testID="today-done" style={{ alignItems: 'center' }}>
            <DayStamp animal={picture} size={120} />
          </View>
        )}
        <HomeButton />
        {mock && (
          <Button
            testID="start-exam"
            kind="secondary"
            label={t('exam.title', mock)}
            onPress={() => router.replace(sessionHref(mock))}
          />
        )}
        <Button
          testID="go-on"
          kind="secondary"
          label={t('course.goOn')}
          onPress={() => router.replace(sessionHref(goOn))}
        />
      </Notice>
    </ScrollScreen>
  );
}
