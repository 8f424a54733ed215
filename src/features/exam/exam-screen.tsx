import { useState, type ReactElement } from 'react';

import { examPapers } from '@/core/syllabus/exam';
import { gradeNeedsPro, type Discipline, type Grade } from '@/core/syllabus/grades';
import {
  isComplete,
  Lock,
  planSession,
  SessionRunner,
  type Round,
  type SessionPlan,
} from '@/features/practice';
import { newId } from '@/platform/ids';
import { useLearner } from '@/records';

import { ExamResult } from './exam-result';
import { PaperIntro } from './paper-intro';

interface ExamProps {
  grade: Grade;
  discipline: Discipline;
}

export function ExamScreen({ grade, discipline }: ExamProps): ReactElement {
  return (
    <Lock key={`${grade} ${discipline}`} needsPro={gradeNeedsPro(grade)}>
      <Sitting grade={grade} discipline={discipline} />
    </Lock>
  );
}

/** Runs the papers one after another, each as a session, and marks them all at the end. */
function Sitting({ grade, discipline }: ExamProps): ReactElement {
  const learner = useLearner();
  const [sitting] = useState(newId);
  const [{ papers, running }, setProgress] = useState<{
    papers: readonly Round[];
    running?: SessionPlan;
  }>({ papers: [] });

  if (running) {
    return (
      <SessionRunner
        plan={running}
        onEnd={(paper) => setProgress({ papers: [...papers, paper] })}
      />
    );
  }
  const mode = examPapers(grade, discipline)[papers.length];
  if (!mode || !papers.every(isComplete)) {
    return <ExamResult grade={grade} sitting={sitting} papers={papers} />;
  }
  return (
    <PaperIntro
      grade={grade}
      discipline={discipline}
      handedIn={papers.length}
      onStart={() =>
        setProgress({
          papers,
          running: planSession(learner.id, { kind: 'exam', grade, mode, sitting }),
        })
      }
    />
  );
}
