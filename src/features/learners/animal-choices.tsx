import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { PICTURES } from '@/records';
import type { Animal } from '@/ui/art/animals';
import { Companion } from '@/ui/art/companion';
import { ANIMAL_WASHES } from '@/ui/art/portrait';
import { ChoiceCard } from '@/ui/controls/choice-card';
import { useBySize } from '@/ui/layout/use-layout';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

interface AnimalChoicesProps {
  value: Animal;
  onChange: (animal: Animal) => void;
}

/** The six animals. The chosen one is pleased. */
export function AnimalChoices({ value, onChange }: AnimalChoicesProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const size = useBySize({ short: 66, phone: 80, tablet: 112 });
  return (
    <View role="radiogroup" aria-label={t('learners.picture')} style={styles.grid}>
      {PICTURES.map((animal) => (
        <ChoiceCard
          key={animal}
          testID={`animal-${animal}`}
          label={t(`learners.pictures.${animal}`)}
          isChosen={animal === value}
          onPress={() => onChange(animal)}
          style={[styles.animal, { backgroundColor: palette[ANIMAL_WASHES[animal]] }]}
        >
          <Companion animal={animal} mood={animal === value ? 'pleased' : 'waiting'} size={size} />
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  animal: { width: '30%', flexGrow: 1, alignItems: 'center', paddingVertical: space.sm },
});
