import { useState, type ReactElement } from 'react';

import {
  gradeNeedsPro,
  HARDEST_FREE_GRADE,
  MODES_OF,
  type Grade,
  type Mode,
} from '@/core/syllabus/grades';
import { seededRandom } from '@/core/number/random';
import { useUnlock } from '@/features/pro';
import { useTranslation } from '@/i18n';
import { modeName } from '@/i18n/source-names';
import { newSeed } from '@/platform/ids';
import { useChosenGrade, useIsPro } from '@/purchases';
import { usePreferences } from '@/records';
import { Choices } from '@/ui/controls/choices';
import { GradeGrid } from '@/ui/controls/grade-grid';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';

import { PrintPage } from './print-page';
import { SyllabusChoices } from './syllabus-choices';
import { worksheetOf } from './worksheet';

const PRINTED_MODES = [...MODES_OF.abacus, ...MODES_OF.mental];

export function WorksheetScreen(): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const unlock = useUnlock();
  const isLocked = (option: Grade): boolean => !isPro && gradeNeedsPro(option);
  const [wishedGrade, setGrade] = useState(useChosenGrade());
  const [preferences] = usePreferences();
  const [syllabus, setSyllabus] = useState(preferences.syllabus);
  const [mode, setMode] = useState<Mode>('mitori');
  const grade = isLocked(wishedGrade) ? HARDEST_FREE_GRADE : wishedGrade;
  return (
    <PrintPage
      title={t('print.worksheets')}
      compose={(paper) => worksheetOf(t, { syllabus, grade, mode, paper }, seededRandom(newSeed()))}
    >
      <Text color="inkSoft">{t('print.hint')}</Text>
      <Section title={t('print.body')}>
        <SyllabusChoices value={syllabus} onChange={setSyllabus} />
      </Section>
      <Section title={t('print.grade')}>
        <GradeGrid
          testID="sheet-grade"
          chosen={grade}
          isLocked={isLocked}
          onPress={(option) =>
            isLocked(option) ? unlock(() => setGrade(option)) : setGrade(option)
          }
        />
      </Section>
      <Section title={t('print.subject')}>
        <Choices
          paired
          label={t('print.subject')}
          options={PRINTED_MODES.map((value) => ({
            value,
            label: modeName(t, value, grade),
            testID: `sheet-${value}`,
          }))}
          value={mode}
          onChange={setMode}
        />
      </Section>
    </PrintPage>
  );
}
