import type { ReactElement } from 'react';

import { wishSchema } from '@/core/planners/wish';
import { SYLLABUSES } from '@/core/syllabus/exam';
import { ExamScreen } from '@/features/exam';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

export default function ExamRoute(): ReactElement {
  const wish = useLink(wishSchema, { kind: 'exam', syllabus: SYLLABUSES[0] });
  return wish?.kind === 'exam' ? <ExamScreen wish={wish} /> : <LostScreen />;
}
