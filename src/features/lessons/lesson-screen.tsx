import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { wholeFrame } from '@/core/soroban/soroban';
import { Abacus, useAbacus } from '@/abacus';
import type { Grade } from '@/core/syllabus/grades';
import { quotientRod } from '@/core/session/marking';
import type { Task } from '@/core/tasks/task';
import { CoachCard, PlayerControls, useDemonstration } from '@/features/coach';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Header } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { sessionHref } from '@/ui/navigation/session-links';
import { ACTION, Workbench } from '@/ui/layout/workbench';

export const LESSONS = ['mul', 'div'] as const;
type Lesson = (typeof LESSONS)[number];

const EXAMPLES: Record<Lesson, readonly [Task, Task]> = {
  mul: [
    { op: 'mul', operands: ['34', '6'] },
    { op: 'mul', operands: ['27', '43'] },
  ],
  // In the second, the first guess is too big and has to be corrected.
  div: [
    { op: 'div', operands: ['84', '2'] },
    { op: 'div', operands: ['864', '27'] },
  ],
};
const ROD_COUNT = 7;
const FIRST_GRADE_TO_TRY: Grade = 9;

/** The idea in a few words, two worked examples, and then guided practice. */
export function LessonScreen({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(-1);
  const examples = EXAMPLES[lesson];
  const abacus = useAbacus(wholeFrame(ROD_COUNT));
  const demonstration = useDemonstration(abacus, examples[index]);
  const task = examples[index] ?? examples[0];
  const isLast = index === examples.length - 1;
  const advance = (): void => setIndex(index + 1);
  const practise = (): void =>
    router.replace(
      sessionHref({ kind: 'graded', grade: FIRST_GRADE_TO_TRY, mode: lesson, style: 'guided' }),
    );
  return (
    <Screen header={<Header title={t(`coach.lessons.${lesson}`)} />}>
      <Workbench
        panel={
          demonstration ? (
            <CoachCard task={task} entry={demonstration.part} {...demonstration.caption} />
          ) : (
            <CoachCard task={task} detail={t(`coach.lessons.${lesson}Intro`)} />
          )
        }
        instrument={
          <Abacus
            locked
            controller={abacus}
            markedRod={quotientRod(task)}
            cues={demonstration?.player.cues}
          />
        }
        actions={
          demonstration ? (
            <>
              <PlayerControls player={demonstration.player} />
              <Button
                testID="next"
                label={t(isLast ? 'coach.lessons.try' : 'common.next')}
                onPress={isLast ? practise : advance}
                style={ACTION.main}
              />
            </>
          ) : (
            <Button
              testID="watch"
              label={t('coach.lessons.watch')}
              onPress={advance}
              style={ACTION.main}
            />
          )
        }
      />
    </Screen>
  );
}
