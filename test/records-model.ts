// What the records should hold, worked out from the rules alone. It shares no code with the app.

export interface ModelSession {
  learner: number;
  grade: number;
  mode: string;
  isRetry: boolean;
  total: number;
  activeMs: number;
  answers: { expected: number; typed: number; date: string }[];
}

export const rightCount = ({ answers }: ModelSession) =>
  answers.filter(({ expected, typed }) => expected === typed).length;

export const isFinished = ({ answers, total }: ModelSession) => answers.length === total;

const isPassed = (session: ModelSession) =>
  isFinished(session) && !session.isRetry && rightCount(session) >= 7;

export function expectedRecords(history: ModelSession[]) {
  const sessions = history.filter(({ answers }) => answers.length > 0);
  const passes = new Map();
  for (const { learner, grade, mode, answers } of sessions.filter(isPassed)) {
    const key = [learner, grade, mode].join();
    if (!passes.has(key)) passes.set(key, { learner, grade, mode, date: answers[9].date });
  }
  return {
    sessions: sessions.map((session) => ({
      learner: session.learner,
      grade: session.grade,
      mode: session.mode,
      isRetry: Number(session.isRetry),
      total: session.total,
      correct: rightCount(session),
      passed: Number(isPassed(session)),
      // Within five seconds, which is less than any spell in the background.
      activeMs: expect.closeTo(session.activeMs, -4),
    })),
    attempts: sessions.flatMap(({ learner, answers }) =>
      answers.map((answer, order) => ({
        ...answer,
        learner,
        order,
        isCorrect: Number(answer.expected === answer.typed),
      })),
    ),
    passes: [...passes.values()],
  };
}
