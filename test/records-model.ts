// What the records should hold, worked out from the rules alone. It shares no code with the app.

export const MINUTE = 60_000;
const IDLE_LIMIT = 3 * MINUTE;
const BREAK_LIMIT = 5 * MINUTE;

const PRACTICE = { total: 10, passScore: 7 };
const PAPERS = {
  abacus: { total: 15, passScore: 10, limitMs: 7 * MINUTE },
  mental: { total: 20, passScore: 14, limitMs: 3 * MINUTE },
  flash: { total: 15, passScore: 10, answerLimitMs: 10_000 },
};

export const today = () => new Date().toLocaleDateString('sv');

interface Subject {
  learner: number;
  grade: number;
  mode: string;
}

interface Problem {
  /** Known once the problem has been seen. */
  expected?: number;
  /** On the beads or in the field, and not yet marked. */
  inHand?: number;
  answer?: { given: number | null; date: string };
}

export interface Sitting extends Omit<Subject, 'mode'> {
  discipline: keyof typeof PAPERS;
  modes: string[];
  papers: ModelSession[];
}

const isRight = ({ expected, answer }: Problem) =>
  answer !== undefined && answer.given === expected;

export class ModelSession {
  readonly startDate = today();
  readonly problems: Problem[];
  index = 0;
  ending: string | null = null;
  endDate?: string;
  activeMs = 0;
  idleMs = 0;
  /** The hall's clock, and when on it the paper or the answer is due. */
  hallMs = 0;
  dueMs: number;

  constructor(
    readonly subject: Subject,
    readonly rules = PRACTICE,
    readonly sitting?: Sitting,
  ) {
    this.problems = Array.from({ length: rules.total }, () => ({}));
    this.dueMs = rules.limitMs ?? Infinity;
  }

  get problem() {
    return this.problems[this.index];
  }

  get leftMs() {
    return this.dueMs - this.hallMs;
  }

  /** A paper is marked as it stands, however it was taken in. */
  get isComplete() {
    return this.sitting ? ![null, 'quit'].includes(this.ending) : this.ending === 'finished';
  }

  get isPassed() {
    return this.isComplete && this.problems.filter(isRight).length >= this.rules.passScore;
  }

  /** The next problem with no answer, coming round again. -1 if there is none. */
  get nextOpen() {
    const open = this.problems.flatMap(({ answer }, index) => (answer ? [] : index));
    return open.find((index) => index > this.index) ?? open[0] ?? -1;
  }

  /** Time passes with the session on the screen. */
  spend(ms: number) {
    const idleLeftMs = Math.max(0, IDLE_LIMIT - this.idleMs);
    this.activeMs += Math.min(ms, this.rules.limitMs ? this.leftMs : idleLeftMs);
    this.idleMs += ms;
    this.hallMs += ms;
  }

  comeBack(wallStepMs: number, dateLeft: string) {
    this.idleMs = 0;
    this.hallMs += Math.max(0, wallStepMs);
    if (this.rules.limitMs && this.leftMs <= 0) this.end('timeUp', dateLeft);
    if (wallStepMs > BREAK_LIMIT) this.end('longBreak', dateLeft);
  }

  answer() {
    this.problem.answer = { given: this.problem.inHand ?? null, date: today() };
    if (this.rules.limitMs) return;
    this.dueMs = Infinity;
    if (this.nextOpen === -1) this.end('finished');
  }

  end(ending: string, date = today()) {
    if (this.ending) return;
    [this.ending, this.endDate] = [ending, date];
    if (!this.isComplete) return;
    for (const problem of this.problems)
      if (problem.inHand) problem.answer ??= { given: problem.inHand, date };
  }

  /** Undefined if there is nothing to try again. */
  retry() {
    const blanksCount = this.isComplete || this.rules.isRetry;
    const mistakes = this.problems.filter((one) => (one.answer ? !isRight(one) : blanksCount));
    if (mistakes.length === 0) return undefined;
    const rules = { total: mistakes.length, passScore: Infinity, isRetry: true };
    const retry = new ModelSession(this.subject, rules);
    mistakes.forEach(({ expected }, index) => (retry.problems[index].expected = expected));
    return retry;
  }
}

export const handedIn = ({ papers }: Sitting) => papers.filter((paper) => paper.isComplete);

export function nextPaper(sitting: Sitting): ModelSession {
  const { learner, grade, discipline, modes } = sitting;
  const mode = modes[handedIn(sitting).length];
  const paper = new ModelSession({ learner, grade, mode }, PAPERS[discipline], sitting);
  sitting.papers.push(paper);
  return paper;
}

/** Finished papers are kept for the rest of the day. */
export function sittingFor(history: ModelSession[], exam: Omit<Sitting, 'papers'>): Sitting {
  const unfinished = history.findLast(
    ({ sitting }) =>
      sitting?.learner === exam.learner &&
      sitting.discipline === exam.discipline &&
      sitting.papers.at(-1).startDate === today() &&
      handedIn(sitting).length < exam.modes.length,
  );
  return unfinished?.sitting ?? { ...exam, papers: [] };
}

export function expectedRecords(history: ModelSession[]) {
  const passes = new Map();
  const certificates = [];
  for (const session of history.filter(({ isPassed }) => isPassed)) {
    const { subject, sitting, endDate: date } = session;
    const key = JSON.stringify(subject);
    if (!sitting && !passes.has(key)) passes.set(key, { ...subject, date });
    const passed = sitting?.papers.filter((paper) => paper.isPassed);
    if (sitting && passed[sitting.modes.length - 1] === session)
      certificates.push({ learner: sitting.learner, discipline: sitting.discipline, date });
  }
  return {
    sessions: history.map(({ subject, rules, problems, ending, isPassed, activeMs }) => ({
      ...subject,
      isRetry: Number(rules.isRetry ?? false),
      total: rules.total,
      correct: problems.filter(isRight).length,
      answered: problems.filter(({ answer }) => answer?.given).length,
      ending,
      passed: Number(isPassed),
      // Within half a second.
      activeMs: expect.closeTo(activeMs, -3),
    })),
    attempts: history.flatMap(({ subject: { learner }, problems }) =>
      problems.flatMap((problem, order) => {
        const { expected, answer } = problem;
        const isCorrect = Number(isRight(problem));
        return answer ? { learner, order, expected, ...answer, isCorrect } : [];
      }),
    ),
    passes: [...passes.values()],
    certificates,
  };
}
