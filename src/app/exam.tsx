import type { ReactElement } from 'react';

import { wishSchema } from '@/core/planners/wish';
import { SYLLABUSES } from '@/core/syllabus/examinations';
import { laterScreen } from '@/features/shell';
import { usePreferences } from '@/records';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

const ExamScreen = laterScreen('ExamScreen');

export default function ExamRoute(): ReactElement {
  const [{ syllabus }] = usePreferences();
  const wish = useLink(wishSchema, { kind: 'exam', syllabus });
  if (wish?.kind !== 'exam') return <LostScreen />;
  // There is one flash paper, and its certificate must not name another body.
  return (
    <ExamScreen wish={wish.discipline === 'flash' ? { ...wish, syllabus: SYLLABUSES[0] } : wish} />
  );
}
