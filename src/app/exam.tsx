import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { oneOf } from '@/core/planners/exercise-params';
import { DISCIPLINES, GRADES } from '@/core/syllabus/grades';
import { ExamScreen } from '@/features/exam';
import { LostScreen } from '@/ui/navigation/lost-screen';

export default function ExamRoute(): ReactElement {
  const params = useLocalSearchParams();
  const grade = oneOf(GRADES, params.grade);
  const discipline = oneOf(DISCIPLINES, params.discipline);
  return grade && discipline ? (
    <ExamScreen grade={grade} discipline={discipline} />
  ) : (
    <LostScreen />
  );
}
