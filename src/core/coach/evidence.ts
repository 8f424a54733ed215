import { sum } from '../number/counts';
import type { Attempt } from '../session/attempt';
import { frameOf, type Item } from '../session/item';
import type { DigitStep } from '../soroban/moves';
import { needsReading } from '../tasks/quantity';
import {
  amountSkill,
  factSkill,
  isFact,
  isMethod,
  moveSkill,
  placingSkill,
  readingSkillsOf,
  skillsOfPart,
  techniqueOf,
  type Skill,
} from '../tasks/skills';
import type { Part } from '../tasks/solution';
import { followTrace } from './follow/follow';
import type { Line } from './follow/lines';
import type { Evidence } from './mastery';
import { ownWorking, type OwnWorking } from './reading/own-working';
import { readingSlipIn } from './reading/reading-slip';
import type { Slip, SlipKind } from './slips';
import { workableParts } from './suspects';

export interface Sighting extends Evidence {
  /** The kind of the skill's first slip, where that is certain. */
  readonly slipKind: SlipKind | null;
}

const NOTHING = { tries: 0, slips: 0, doubts: 0, activeMs: 0, slipKind: null };
const right = (skill: Skill, activeMs: number): Sighting => ({
  ...NOTHING,
  skill,
  tries: 1,
  activeMs,
});
const slipped = (skill: Skill): Sighting => ({ ...NOTHING, skill, tries: 1, slips: 1 });
const doubted = (skill: Skill): Sighting => ({ ...NOTHING, skill, doubts: 1 });

/** What an attempt shows of each skill. Only work that was done alone, and answered, shows any. */
export function evidenceOf(item: Item, attempt: Attempt): Sighting[] {
  if (item.help !== 'alone' || attempt.given === null) return [];
  const start = item.input.kind === 'beads' ? item.input.start : undefined;
  const working = needsReading(attempt.task) ? ownWorking(attempt) : undefined;
  const lines = (working?.lines ?? followTrace(attempt)).filter(
    (line, at) => at > 0 || line.after !== start,
  );
  const rows = [
    ...skillsByAnswer(item, attempt).map((skill) =>
      attempt.isCorrect ? right(skill, attempt.activeMs) : slipped(skill),
    ),
    ...lines.flatMap((line) => evidenceInLine(line, lines)),
    ...(working ? evidenceInReading(attempt, working) : []),
  ];
  return [...new Set(rows.map(({ skill }) => skill))].map((skill) => {
    const own = rows.filter((row) => row.skill === skill);
    return {
      skill,
      tries: sum(own.map(({ tries }) => tries)),
      slips: sum(own.map(({ slips }) => slips)),
      doubts: Number(own.some(({ doubts }) => doubts > 0)),
      activeMs: Math.round(sum(own.map(({ activeMs }) => activeMs))),
      slipKind: own.find(({ slipKind }) => slipKind)?.slipKind ?? null,
    };
  });
}

/** Whether the child showed a move that the item was chosen for, rather than only its total. */
export function isShown(item: Item, attempt: Attempt): boolean {
  const wanted = item.skills.filter((skill) => techniqueOf(skill) ?? isMethod(skill));
  if (wanted.length === 0 || !frameOf(item) || item.help !== 'alone') return true;
  return evidenceOf(item, attempt).some(({ skill, tries }) => tries > 0 && wanted.includes(skill));
}

function skillsByAnswer(item: Item, { task }: Attempt): Skill[] {
  const named = item.skills.filter((skill) => !techniqueOf(skill));
  if (frameOf(item)) return named.filter((skill) => !isFact(skill) && !isMethod(skill));
  const isTableFact = task.op === 'mul' && task.operands.every((factor) => /^[1-9]$/.test(factor));
  const facts = isTableFact ? [factSkill(Number(task.operands[0]), Number(task.operands[1]))] : [];
  return [...new Set([...named, ...facts])];
}

/** The point and the rounding show in the answer itself. Borrowing must be seen, if there are beads. */
function evidenceInReading(attempt: Attempt, working: OwnWorking): Sighting[] {
  const { task, trace, isCorrect, activeMs } = attempt;
  const skills = readingSkillsOf(task);
  const isUnseen = task.op === 'list' && trace !== null && !working.ending;
  if (isCorrect) return isUnseen ? [] : skills.map((skill) => right(skill, activeMs));

  const slip = readingSlipIn(attempt, working);
  if (!slip)
    return working.lines.some(({ verdict }) => verdict === 'wrong') ? [] : skills.map(doubted);
  const isOfRounding = slip.kind === 'cutOff' || slip.kind === 'misrounded';
  return (isOfRounding ? ['rounding'] : skills.slice(0, 1)).map(slip.isCertain ? slipped : doubted);
}

function evidenceInLine(line: Line, lines: readonly Line[]): Sighting[] {
  const parts = workableParts(line.before, line.entries);
  const part = line.entries.length === 1 ? parts[0] : undefined;
  if (line.verdict === 'wrong') {
    const doubts = parts.flatMap(skillsOfPart).map(doubted);
    const slips = part ? slipsIn(line, part) : [];
    const isPinned = line.certain.length > 0 || line.slips.some(({ rod }) => rod !== undefined);
    if (!part || slips.length === 0 || !isPinned) return [...slips, ...doubts];
    return [...slips, ...rivalSkills(line, part).map(doubted)];
  }
  if (!part) return [];

  const activeMs = (line.moments.at(-1)?.atMs ?? 0) - (line.moments[0]?.atMs ?? 0);
  const thoughts = [...new Set([amountSkill(part), placingSkill(part)])].map((skill) =>
    right(skill, activeMs),
  );
  const moves = part.steps.map((step) => right(moveSkill(step), activeMs / part.steps.length));
  if (part.purpose.kind === 'estimate') {
    // A guess is as good as what becomes of it.
    const stage = lines.filter((other) => other !== line && other.entries[0]?.stage === part.stage);
    const isSound = stage.length > 0 && stage.every(({ verdict }) => verdict === 'right');
    return line.verdict === 'right' || (isSound && part.purpose.rightDigit > 0) ? thoughts : [];
  }
  if (line.verdict === 'shifted') return [right(amountSkill(part), activeMs)];
  return line.verdict === 'right' ? [...thoughts, ...moves] : [];
}

/** 20 for 5 × 5 may be the five-bead or the fact, so the fact must not go free. */
function rivalSkills({ certain, possible }: Line, part: Part): Skill[] {
  const rivals = certain.length > 0 ? [] : possible;
  return rivals
    .filter((kind) => kind === 'table' || kind === 'wrongRod')
    .flatMap((kind) => skillOfThought({ kind }, part) ?? []);
}

function slipsIn({ slips, certain }: Line, part: Part): Sighting[] {
  const steps = slips.map((slip) => stepOf(slip, part));
  return slips.flatMap((slip, at) => {
    const step = steps[at];
    if (step && steps.indexOf(step) < at) return [];
    const skill = step ? moveSkill(step) : skillOfThought(slip, part);
    const slipKind = certain.find((kind) => kind === slip.kind) ?? null;
    return skill ? { ...slipped(skill), slipKind } : [];
  });
}

/** The digit whose moves, or whose carry, went wrong on the slip's rod. */
function stepOf({ rod, isInCarry }: Slip, { steps }: Part): DigitStep | undefined {
  if (rod === undefined) return undefined;
  if (!isInCarry) return steps.find((step) => step.rod === rod);
  const lower = steps.filter((step) => step.rod < rod);
  return lower.find(({ moves }) => moves.some((move) => move.rod === rod)) ?? lower[0];
}

function skillOfThought({ kind }: Slip, part: Part): Skill | undefined {
  switch (kind) {
    case 'wrongRod':
      return placingSkill(part);
    case 'table':
    case 'digitTooBig':
    case 'digitTooSmall':
      return amountSkill(part);
    default:
      return kind && 'enter';
  }
}
