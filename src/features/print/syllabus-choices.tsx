import type { ReactElement } from 'react';

import { SYLLABUSES, type Syllabus } from '@/core/syllabus/examinations';
import { useTranslation } from '@/i18n';
import { Choices } from '@/ui/controls/choices';

interface SyllabusChoicesProps {
  value: Syllabus;
  onChange: (syllabus: Syllabus) => void;
}

export function SyllabusChoices(props: SyllabusChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Choices
      paired
      {...props}
      label={t('exam.whichBody')}
      options={SYLLABUSES.map((value) => ({
        value,
        label: t(`exam.syllabus.${value}`),
        testID: `syllabus-${value}`,
      }))}
    />
  );
}
