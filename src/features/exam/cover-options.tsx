import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';

import type { Syllabus } from '@/core/syllabus/examinations';
import { paperLabel, SyllabusChoices } from '@/features/print';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Choices } from '@/ui/controls/choices';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';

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
          <Choices
            label={t('exam.onPaper.waiting')}
            options={waiting.map((paper) => ({
              value: paper.id,
              label: paperLabel(t, paper),
              testID: 'waiting-paper',
            }))}
            value={chosen.id}
            onChange={choices.choose}
          />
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
