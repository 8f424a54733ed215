import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { TUTORIAL_STEPS } from '@/core/syllabus/tutorial';
import { laterScreen } from '@/features/shell';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { useLink } from '@/ui/navigation/use-link';

const StepScreen = laterScreen('StepScreen');

const linkSchema = z.object({ step: z.int() });

export default function TutorialStepRoute(): ReactElement {
  const link = useLink(linkSchema);
  const step = link && TUTORIAL_STEPS[link.step - 1];
  return step ? <StepScreen key={step.index} step={step} /> : <LostScreen />;
}
