import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';

import type { Wish } from '@/core/planners/wish';
import type { Lesson } from '@/core/syllabus/course/views';
import type { Grade } from '@/core/syllabus/grades';
import { ChainRunner } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';
import { HomeButton } from '@/ui/navigation/home-button';
import { sessionHref } from '@/ui/navigation/session-links';

const FIRST_GRADE_TO_TRY: Grade = 9;

/** The examples of every unit on multiplying or on dividing, and then guided practice. */
export function LessonScreen({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const wish: Wish = { kind: 'lesson', lesson };
  const practice: Wish = {
    kind: 'graded',
    grade: FIRST_GRADE_TO_TRY,
    mode: lesson,
    style: 'guided',
  };
  return (
    <ChainRunner
      wish={wish}
      renderResult={({ isDone }) => (
        <ScrollScreen>
          <Notice
            icon={Pointer}
            title={t(isDone ? 'course.endings.shown' : 'course.endings.stopped')}
          >
            <Button
              testID="go-on"
              icon={Play}
              isIconSolid
              label={t(isDone ? 'coach.lessons.try' : 'course.goOn')}
              onPress={() => router.replace(sessionHref(isDone ? practice : wish))}
            />
            <HomeButton kind="secondary" icon={House} />
          </Notice>
        </ScrollScreen>
      )}
    />
  );
}
