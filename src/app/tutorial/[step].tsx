import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TUTORIAL_STEPS } from '@/core/syllabus/tutorial';
import { StepScreen } from '@/features/tutorial';
import { LostScreen } from '@/ui/navigation/lost-screen';

export default function TutorialStepRoute(): ReactElement {
  const step = TUTORIAL_STEPS[Number(useLocalSearchParams().step) - 1];
  return step ? <StepScreen key={step.index} step={step} /> : <LostScreen />;
}
