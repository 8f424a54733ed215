import { isShown } from '../../coach/evidence';
import { sum } from '../../number/counts';
import { isComplete, problemsIn, type Problem } from '../../session/score';
import type { Session } from '../../session/session';
import { usualMs } from './pace';
import type { Round, RoundVerdict } from './record';

/** A trial is the ten problems alone that a unit ends with, over two or more sessions. */
export const TRIAL_PROBLEMS = 10;
const MISSES_ALLOWED = 1;

/** Luck passes a trial and a review sooner or later, so this many answers must bear them out. */
const ANSWERS_WEIGHED = 30;
const LEARNT_SHARE = 0.9;

/** Right, and with the moves that it was set for seen on the beads. */
export function isCredited({ item, attempt }: Problem): boolean {
  return attempt !== undefined && attempt.isCorrect && isShown(item, attempt);
}

export function isPass({ verdict }: Pick<Round, 'verdict'>): boolean {
  return verdict === 'passed' || verdict === 'learnt';
}

/** The rounds of one unit that make up its trial so far. */
export function trialOf(rounds: readonly Round[]): Round[] {
  const before = rounds.findLastIndex(
    ({ step, verdict }) => step !== 'alone' || verdict !== 'open',
  );
  return rounds.slice(before + 1);
}

/** What came of an ended session, after the learner's earlier rounds. Undefined if it was no unit's. */
export function judge(
  session: Session,
  rounds: readonly Round[],
  localDate: string,
): Round | undefined {
  const { source, items, retryOf } = session.plan;
  if (source.kind !== 'unit' || retryOf) return undefined;
  const problems = problemsIn(session).filter(
    ({ item, attempt }) => attempt && item.help === 'alone',
  );
  const earlier = rounds.filter(({ unit }) => unit === source.unit);
  const round: Round = {
    unit: source.unit,
    step: source.step,
    verdict: 'open',
    asked: problems.length,
    credited: problems.filter(isCredited).length,
    activeMs: Math.round(session.stopwatch.activeMs),
    usualMs: sum(items.filter((_, index) => session.attempts[index]).map(usualMs)),
    localDate,
  };

  const verdict = (): RoundVerdict => {
    if (round.step !== 'alone' && round.step !== 'review')
      return isComplete(session) ? 'taught' : 'open';
    const isReview = round.step === 'review';
    const { asked, credited } = totalOf(isReview ? [round] : [...trialOf(earlier), round]);
    if (asked - credited > MISSES_ALLOWED) {
      const wrong = problems.filter(({ attempt }) => !attempt?.isCorrect).length;
      return round.asked - round.credited > 2 * wrong ? 'unseen' : 'missed';
    }
    if (isReview ? !isComplete(session) : asked < TRIAL_PROBLEMS) return 'open';
    if (isReview && credited < asked) return 'shaky';
    return bearsOut(round, earlier) ? 'learnt' : 'passed';
  };
  return { ...round, verdict: verdict() };
}

function bearsOut(round: Round, earlier: readonly Round[]): boolean {
  const weighed = [round];
  for (const one of [...earlier].reverse()) {
    if (totalOf(weighed).asked < ANSWERS_WEIGHED) weighed.push(one);
  }
  const { asked, credited } = totalOf(weighed);
  return (
    earlier.some((one) => isPass(one) && one.localDate !== round.localDate) &&
    asked > TRIAL_PROBLEMS &&
    credited >= LEARNT_SHARE * asked
  );
}

export function totalOf(rounds: readonly Round[]): Pick<Round, 'asked' | 'credited'> {
  return {
    asked: sum(rounds.map(({ asked }) => asked)),
    credited: sum(rounds.map(({ credited }) => credited)),
  };
}
