import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { LESSONS } from '@/core/syllabus/course/views';
import { laterScreen } from '@/features/shell';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

const LessonScreen = laterScreen('LessonScreen');

const linkSchema = z.object({ op: z.enum(LESSONS) });

export default function LessonRoute(): ReactElement {
  const link = useLink(linkSchema);
  return link ? <LessonScreen lesson={link.op} /> : <LostScreen />;
}
