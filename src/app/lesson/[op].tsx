import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { oneOf } from '@/core/planners/exercise-params';
import { LESSONS, LessonScreen } from '@/features/lessons';
import { LostScreen } from '@/ui/navigation/lost-screen';

export default function LessonRoute(): ReactElement {
  const lesson = oneOf(LESSONS, useLocalSearchParams().op);
  return lesson ? <LessonScreen lesson={lesson} /> : <LostScreen />;
}
