import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Syllabus } from '@/core/syllabus/examinations';
import { paperLabel, SyllabusChoices } from '@/features/print';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ChoiceCard } from '@/ui/controls/choice-card';
import { Choices } from '@/ui/controls/choices';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import type { CoverChoices } from './use-cover-choices';

interface CoverOptionsProps {
  syllabus: Syllabus;
  choices: CoverChoices;
}

/** Whose paper to sit, and where. */
export function CoverOptions({ syllabus, choices }: CoverOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { where, waiting, chosen } = choices;
  return (
    <>
      <SyllabusChoices value={syllabus} onChange={choices.setSyllabus} />
      <Choices
        paired
        label={t('exam.where.title')}
        options={(['screen', 'paper'] as const).map((value) => ({
          value,
          label: t(`exam.where.${value}`),
          icon: value === 'paper' ? Pencil : Tablet,
          testID: `on-${value}`,
        }))}
        value={where}
        onChange={choices.setWhere}
      />
      {where === 'paper' && !chosen && (
        <Text color="inkSoft" centered>
          {t('exam.onPaper.how')}
        </Text>
      )}
      {where === 'paper' && chosen && (
        <Section title={t('exam.onPaper.waiting')}>
          <View role="radiogroup" aria-label={t('exam.onPaper.waiting')} style={styles.papers}>
            {waiting.map((paper) => (
              <ChoiceCard
                key={paper.id}
                testID="waiting-paper"
                label={paperLabel(t, paper)}
                isChosen={paper === chosen}
                onPress={() => choices.choose(paper.id)}
                style={styles.paper}
              >
                <Text variant="label" centered>
                  {paperLabel(t, paper)}
                </Text>
              </ChoiceCard>
            ))}
          </View>
          <Button
            testID="print-paper"
            kind="quiet"
            icon={Printer}
            label={t('exam.onPaper.printMore')}
            onPress={choices.print}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  papers: { gap: space.sm },
  paper: { justifyContent: 'center', paddingHorizontal: space.xxl },
});
