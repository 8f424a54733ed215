import { abs, isNegative } from '@/core/number/decimal';
import { writeNumber } from '@/core/number/digits';
import type { Diagnosis } from '@/core/coach/diagnosis';
import type { Slip } from '@/core/coach/slips';
import type { Part } from '@/core/coach/solution';
import type { BeadMove, DigitStep } from '@/core/soroban/moves';
import type { Task } from '@/core/tasks/task';
import type { TFunction } from '@/i18n';
import { rodName } from '@/i18n/rod-names';

/** Which beads, on which rod, with which finger. */
export function strokeWords(t: TFunction, [move, pinched]: readonly BeadMove[]): string {
  if (!move) return '';
  const values = { rod: rodName(t, move.rod), beads: Math.abs((pinched ?? move).amount) };
  if (pinched) return t('coach.stroke.pinch', values);
  if (Math.abs(move.amount) === 5)
    return t(`coach.stroke.${move.amount > 0 ? 'fiveDown' : 'fiveUp'}`, values);
  return t(`coach.stroke.${move.amount > 0 ? 'onesUp' : 'onesDown'}`, values);
}

/** Longer terms, and table products, are said digit by digit. */
const LONGEST_TERM_SAID_BY_VALUE = 999;

/** "Add 70: take 30 away, carry 100." */
function stepWords(t: TFunction, part: Part, { rod, amount, technique }: DigitStep): string {
  const isByValue =
    part.purpose.kind === 'term' && Math.abs(Number(part.amount)) <= LONGEST_TERM_SAID_BY_VALUE;
  const unit = isByValue ? 10 ** rod : 1;
  const [digit, five, ten] = [Math.abs(amount) * unit, 5 * unit, 10 * unit];
  const way = technique === 'direct' || technique === 'five' ? technique : 'ten';
  return t(`coach.${amount > 0 ? 'add' : 'subtract'}.${way}`, {
    digit,
    five,
    ten,
    friend: (way === 'five' ? five : ten) - digit,
  });
}

/** Why this step is made. */
export function reasonWords(t: TFunction, part: Part, step: DigitStep): string {
  const { purpose, amount } = part;
  if (purpose.kind === 'term') return stepWords(t, part, step);
  const why = t(`coach.purpose.${purpose.kind}`, { ...purpose, amount: writeNumber(abs(amount)) });
  return purpose.kind === 'product' || purpose.kind === 'giveBack'
    ? `${why} ${stepWords(t, part, step)}`
    : why;
}

function nameOf({ purpose, amount }: Part): string {
  return purpose.kind === 'product'
    ? `${purpose.left} × ${purpose.right}`
    : writeNumber(abs(amount));
}

function slipWords(t: TFunction, { kind, part, step }: Slip): string {
  const isMinus = isNegative(part.amount);
  const renamed = {
    sign: isMinus ? 'added' : 'subtracted',
    carryMissed: isMinus ? 'borrowMissed' : 'carryMissed',
    carryDoubled: isMinus ? 'borrowDoubled' : 'carryDoubled',
  } as const;
  const key =
    kind === 'sign' || kind === 'carryMissed' || kind === 'carryDoubled' ? renamed[kind] : kind;
  const sentence = t(`coach.slip.${key}`, { what: nameOf(part), product: abs(part.amount) });
  return step ? `${stepWords(t, part, step)} ${sentence}` : sentence;
}

/** What went right, then what went wrong. Without beads to go by, the coach only points. */
export function diagnosisWords(
  t: TFunction,
  task: Task,
  { stage, parts, slip }: Diagnosis,
  sawBeads: boolean,
): [string, string] {
  const part = slip?.part ?? parts[0];
  if (!part) return ['', ''];
  const what = nameOf(part);
  const cause = slip ? slipWords(t, slip) : t('coach.slip.other', { what });
  if (!sawBeads) return [t('coach.maybe', { what }), cause];
  if (stage === 0) return [t('coach.atStart'), cause];
  return [
    task.op === 'list'
      ? t('coach.rightUpTo', { total: writeNumber(part.before) })
      : t('coach.rightUntil', { what }),
    cause,
  ];
}
