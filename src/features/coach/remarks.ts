import type { Fact, Finding, Question } from '@/core/coach/diagnosis';
import type { Line } from '@/core/coach/follow/lines';
import type { SlipKind } from '@/core/coach/slips';
import { abs, isNegative, minus, shift } from '@/core/number/decimal';
import { writeNumber } from '@/core/number/digits';
import { changeOf, type Entry } from '@/core/tasks/entry';
import { writeTerm, type Task } from '@/core/tasks/task';
import type { TFunction } from '@/i18n';
import { rodName } from '@/i18n/rod-names';

import type { Caption } from './captions';
import { readingRemark } from './reading-remarks';

/** What the coach says of a finding: what is certain, and then any guess, as a question. */
export function remarkOn(t: TFunction, task: Task, { fact, question }: Finding): Caption {
  const asked = question ? questionWords(t, question) : '';
  if (!fact) return { lead: asked, detail: t('coach.unsure') };
  const { lead, detail } = factWords(t, task, fact);
  return { lead, detail: `${detail} ${asked}`.trim() };
}

/** An entry in a column of the child's work. */
export function entryLabel(t: TFunction, entry: Entry): string {
  const { purpose, amount } = entry;
  switch (purpose.kind) {
    case 'term':
    case 'dividend':
    case 'takeAgain':
      return writeNumber(amount);
    case 'borrow':
    case 'repay':
      return t(`decimals.${purpose.kind}.label`);
    case 'giveBack':
      return `+${writeNumber(amount)}`;
    case 'product':
      return `${isNegative(amount) ? '−' : ''}${purpose.left}×${purpose.right}`;
    case 'estimate':
    case 'lower':
    case 'raise':
      return t(`coach.sheet.${purpose.kind}`, { amount });
  }
}

function nameOf(entry: Entry): string {
  const { purpose, amount } = entry;
  if (purpose.kind === 'product') return `${purpose.left} × ${purpose.right}`;
  const isLoan = purpose.kind === 'borrow' || purpose.kind === 'repay';
  return writeNumber(abs(isLoan ? changeOf(entry) : amount));
}

function factWords(t: TFunction, task: Task, fact: Fact): Caption {
  switch (fact.is) {
    case 'slip': {
      const { line, entry } = fact;
      const sentences = line.certain.map((kind) => slipWords(t, kind, line, entry));
      return {
        lead: t('coach.about', { step: stepWords(t, line, entry) }),
        detail: sentences.join(' '),
      };
    }
    case 'totals':
      return totalsWords(t, fact.line);
    case 'check': {
      const [dividend, divisor] = task.operands.map(writeNumber);
      const [given, product] = [fact.given, fact.product].map(writeNumber);
      return { lead: t('coach.fact.check', { given, divisor, product, dividend }), detail: '' };
    }
    case 'reading':
      return readingRemark(t, task, fact.slip);
    case 'leftOver':
      return { lead: t('coach.fact.leftOver', { amount: writeNumber(fact.amount) }), detail: '' };
    case 'copied': {
      const [beads, given] = [fact.beads, fact.given].map(writeNumber);
      return { lead: t('coach.fact.copied', { beads, given }), detail: '' };
    }
  }
}

/** "69 + 65", from the total that the child had. */
function sumWords({ before, entries }: Line): string {
  const [first = '0', ...terms] = [...(before === '0' ? [] : [before]), ...entries.map(changeOf)];
  return [writeNumber(first), ...terms.map(writeTerm)].join(' ');
}

function stepWords(t: TFunction, line: Line, entry: Entry): string {
  const amount = writeNumber(abs(entry.amount));
  switch (entry.purpose.kind) {
    case 'term':
    case 'dividend':
      return line.before === '0' ? t('coach.stepName.setting', { amount }) : sumWords(line);
    case 'product':
      return `${nameOf(entry)} = ${amount}`;
    case 'estimate':
    case 'lower':
    case 'raise':
      return t('coach.stepName.digit');
    case 'giveBack':
    case 'takeAgain':
      return t('coach.stepName.correcting');
    case 'borrow':
    case 'repay':
      return t(`decimals.${entry.purpose.kind}.name`);
  }
}

/** More terms than this are not spelt out in a sentence. */
const MOST_TERMS_SAID = 2;

function totalsWords(t: TFunction, line: Line): Caption {
  const { entries } = line;
  const [entry] = entries;
  const [expected, after] = [line.expected, line.after].map(writeNumber);
  const values = { expected, after, sum: sumWords(line) };
  const isSum = entry?.purpose.kind === 'term' && (line.before !== '0' || entries.length > 1);
  if (isSum && entries.length <= MOST_TERMS_SAID)
    return { lead: t('coach.fact.sum', values), detail: '' };
  if (!entry || entries.length > 1) return { lead: t('coach.fact.stretch', values), detail: '' };
  return {
    lead: t('coach.about', { step: stepWords(t, line, entry) }),
    detail: t('coach.fact.step', values),
  };
}

function slipWords(t: TFunction, kind: SlipKind, line: Line, entry: Entry): string {
  const slips = line.slips.filter((slip) => slip.kind === kind);
  const { rod = 0, rodsOff = 0 } = slips.at(-1) ?? {};
  const verb = isNegative(entry.amount) ? 'subtract' : 'add';
  const amount = writeNumber(abs(entry.amount));
  switch (kind) {
    case 'skipped':
    case 'twice':
    case 'sign':
    case 'carryDoubled':
      return t(`coach.${verb}.slip.${kind}`, { amount });
    case 'carryMissed':
      return t(`coach.${verb}.slip.${slips.length > 1 ? 'carriesMissed' : kind}`, {
        number: slips.length,
      });
    case 'wrongRod':
      return t(
        `coach.slip.${rodsOff > 0 ? 'left' : 'right'}.${Math.abs(rodsOff) > 1 ? 'two' : 'one'}`,
        { amount },
      );
    case 'misread':
    case 'table': {
      const used = writeNumber(abs(shift(minus(line.after, line.before), -entry.rod)));
      return t('coach.slip.otherNumber', { amount, used });
    }
    case 'five':
    case 'complement':
    case 'digitTooBig':
    case 'digitTooSmall':
      return t(`coach.slip.${kind}`, { rod: rodName(t, rod) });
  }
}

function questionWords(t: TFunction, { kind, entry, isPlaced }: Question): string {
  if (kind === 'carryMissed' || kind === 'carryDoubled')
    return t(`coach.${isNegative(entry.amount) ? 'subtract' : 'add'}.ask.${kind}`);
  return t(`coach.ask.${kind}`, { what: isPlaced ? nameOf(entry) : t('coach.ask.aNumber') });
}
