import { cutOff, isNegative, type Decimal } from '../../number/decimal';
import { decimalPlaces, figuresOf, headPlace } from '../../number/digits';
import type { Attempt } from '../../session/attempt';
import { answerOf, roundedFor, unroundedOf, type Task } from '../../tasks/task';
import { lineOf, type Line } from '../follow/lines';
import { misreadingOf, type Misreading } from './misreadings';
import { movedEntries, type OwnWorking } from './own-working';

/** What went wrong between the work and the written answer. */
export interface ReadingSlip {
  readonly kind: Misreading;
  /** Otherwise a slip on the beads could give the same answer, and the kind is only asked about. */
  readonly isCertain: boolean;
  /** What there was to read: after a slip on the beads, the child's own total. */
  readonly quantity: Decimal;
  /** The beads that showed it, if they were seen. */
  readonly beads?: Decimal;
  /** The point is misplaced because the work began this many rods too far left. */
  readonly rodsOff?: number;
}

export function readingSlipIn(
  { task, given, isCorrect }: Attempt,
  { lines, rodsOff, ending }: OwnWorking,
): ReadingSlip | undefined {
  const hasSlipped = lines.some(({ verdict }) => verdict === 'wrong');
  const quantity = hasSlipped ? ending?.quantity : unroundedOf(task);
  if (given === null || isCorrect || !quantity || given === roundedFor(task, quantity))
    return undefined;

  const beads = ending?.quantity === quantity ? ending.beads : undefined;
  const kind = misreadingOf(task, quantity, given);
  if (!kind) {
    const isComplement = beads !== undefined && isNegative(quantity);
    return isComplement
      ? { kind: 'complementMisread', isCertain: false, quantity, beads }
      : undefined;
  }
  const slip = { kind, quantity, beads };
  const isFromStart =
    !hasSlipped && rodsOff !== 0 && rodsOff === headPlace(given) - headPlace(quantity);
  return kind === 'pointMisplaced' && isFromStart
    ? { ...slip, isCertain: true, rodsOff }
    : { ...slip, isCertain: isCertain(slip, task, given, ending?.quantity) };
}

function isCertain(
  { kind, beads }: Pick<ReadingSlip, 'kind' | 'beads'>,
  task: Task,
  given: Decimal,
  onBeads: Decimal | undefined,
): boolean {
  const places = 'places' in task ? (task.places ?? Infinity) : 0;
  switch (kind) {
    case 'pointMisplaced':
      // A lone digit is too easily the same by chance.
      return figuresOf(given).length > 1 && figuresOf(given) === figuresOf(answerOf(task));
    case 'cutOff':
      return onBeads !== undefined && cutOff(onBeads, places) === given;
    case 'misrounded':
      return decimalPlaces(given) > places;
    case 'signLost':
      return true;
    case 'complementMisread':
      return beads !== undefined;
    case 'notRepaid':
      return beads === given;
  }
}

/** Work that began on the wrong rod, marked against its true place: one slip, which the rest follow. */
export function displacedLines({ lines, rodsOff }: OwnWorking): Line[] {
  return lines.map(({ entries, moments, verdict }, at) => {
    const line = lineOf(movedEntries(entries, -rodsOff), moments);
    return at === 0 ? line : { ...line, verdict: verdict === 'unjudged' ? verdict : 'shifted' };
  });
}
