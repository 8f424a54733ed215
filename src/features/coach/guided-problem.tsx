import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sprite } from '@/abacus';
import type { Task } from '@/core/tasks/task';
import { ProblemView } from '@/ui/figures/problem-view';
import { termBox } from '@/ui/figures/term-list';
import { usePalette } from '@/ui/theme/theme';

import type { GuideStore } from './use-guide';

const IN_PLACE = { x: 0, y: 0, testID: 'term-in-hand' };

/** The problem, with a box that follows the guide from term to term without rendering the screen. */
export function GuidedProblem({ task, store }: { task: Task; store: GuideStore }): ReactElement {
  const palette = usePalette();
  return (
    <ProblemView
      task={task}
      behindTerm={(index, size) => (
        <Sprite store={store} select={({ part }) => (part?.stage === index ? IN_PLACE : undefined)}>
          <View style={[size, termBox(palette)]} />
        </Sprite>
      )}
    />
  );
}
