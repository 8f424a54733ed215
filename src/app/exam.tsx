import type { ReactElement } from 'react';

import { wishSchema } from '@/core/planners/wish';
import { ExamScreen } from '@/features/exam';
import { usePreferences } from '@/records';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

export default function ExamRoute(): ReactElement {
  const [{ syllabus }] = usePreferences();
  const wish = useLink(wishSchema, { kind: 'exam', syllabus });
  return wish?.kind === 'exam' ? <ExamScreen wish={wish} /> : <LostScreen />;
}
