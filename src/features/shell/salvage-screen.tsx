import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import type { Salvage } from '@/records';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';
import { Text } from '@/ui/theme/text';

const FIGURES = ['learners', 'answers', 'passes'] as const;

interface SalvageScreenProps {
  salvage: Salvage;
  onGoOn: () => void;
}

/** Says what was saved from a damaged file. */
export function SalvageScreen({ salvage, onGoOn }: SalvageScreenProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = FIGURES.every((figure) => salvage[figure] === 0);
  const extent = salvage.isWhole ? 'all' : isEmpty ? 'none' : 'some';
  return (
    <ScrollScreen>
      <Notice
        icon={ArchiveRestore}
        title={t(`storage.saved.${extent}.title`)}
        message={t(`storage.saved.${extent}.message`)}
      >
        {!isEmpty && (
          <Card>
            {FIGURES.map((figure) => (
              <View key={figure} accessible style={styles.figure}>
                <Text color="inkSoft">{t(`storage.saved.${figure}`)}</Text>
                <Text testID={`saved-${figure}`} variant="label">
                  {salvage[figure]}
                </Text>
              </View>
            ))}
          </Card>
        )}
        <Button testID="go-on" label={t('storage.goOn')} onPress={onGoOn} />
      </Notice>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
