import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { oneOf } from '@/core/planners/exercise-params';
import { DISCIPLINES } from '@/core/syllabus/grades';
import { SelectScreen } from '@/features/select';
import { LostScreen } from '@/ui/navigation/lost-screen';

export default function SelectRoute(): ReactElement {
  const discipline = oneOf(DISCIPLINES, useLocalSearchParams().discipline);
  return discipline ? <SelectScreen key={discipline} discipline={discipline} /> : <LostScreen />;
}
