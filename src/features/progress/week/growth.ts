import { accuracyPercent } from '@/core/number/counts';
import { secondsOf } from '@/i18n/durations';
import { timedWeeks, weeklyWork, type Records, type Weeks } from '@/records';

import { strandsOf, type Strand } from './strands';

/** A smaller change may be chance. */
const TIME_SHARE_TO_TELL = 0.1;
const POINTS_TO_TELL = 5;
/** A week with fewer answers is drawn, but not compared. */
const LEAST_ANSWERS = 5;

export interface WeekForm {
  readonly weeksAgo: number;
  readonly answered: number;
  readonly seconds: number;
  readonly percent: number;
}

interface Growth {
  /** Those that span weeks first, and of them the latest. */
  readonly strands: readonly Strand[];
  readonly strand: Strand | undefined;
  /** The weeks in which that strand was practised, oldest first. */
  readonly forms: readonly WeekForm[];
}

export interface Change {
  readonly first: WeekForm;
  readonly last: WeekForm;
  readonly pace: 'faster' | 'slower' | 'samePace';
  readonly accuracy: 'moreAccurate' | 'lessAccurate' | 'sameAccuracy';
}

/** `turn` counts round the strands, either way. */
export async function loadGrowth(records: Records, weeks: Weeks, turn: number): Promise<Growth> {
  const rankOf = ({ weeks: own }: Strand): number =>
    Math.min(...own) + (own.length > 1 ? 0 : weeks.count);
  const strands = strandsOf(await weeklyWork(records, weeks))
    // On a paper the hard problems can be skipped, so its times are not like with like.
    .filter(({ source }) => source.kind !== 'paper')
    .sort((one, other) => rankOf(one) - rankOf(other));
  const strand = strands.at(turn % strands.length);
  const timed = strand ? await timedWeeks(records, weeks, strand.sources) : [];
  const forms = timed
    .map(({ weeksAgo, answered, correct, activeMs }) => ({
      weeksAgo,
      answered,
      seconds: secondsOf(activeMs / answered),
      percent: accuracyPercent(correct, answered) ?? 0,
    }))
    .sort((one, other) => other.weeksAgo - one.weeksAgo);
  return { strands, strand, forms };
}

/** From the first week to the last. Undefined until two can be compared. */
export function changeOver(forms: readonly WeekForm[]): Change | undefined {
  const [first, ...later] = forms.filter(({ answered }) => answered >= LEAST_ANSWERS);
  const last = later.at(-1);
  if (!first || !last) return undefined;
  const saved = first.seconds - last.seconds;
  const gained = last.percent - first.percent;
  const pace = saved > 0 ? 'faster' : 'slower';
  const accuracy = gained > 0 ? 'moreAccurate' : 'lessAccurate';
  return {
    first,
    last,
    pace: Math.abs(saved) > TIME_SHARE_TO_TELL * first.seconds ? pace : 'samePace',
    accuracy: Math.abs(gained) > POINTS_TO_TELL ? accuracy : 'sameAccuracy',
  };
}
