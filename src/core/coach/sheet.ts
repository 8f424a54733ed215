import type { Decimal } from '../number/decimal';
import type { Entry } from '../tasks/entry';
import { blamedStage } from './diagnosis';
import type { Line } from './follow/lines';

/** One entry of the child's work, as a teacher would write it out. */
export interface SheetRow {
  readonly entry: Entry;
  readonly line: Line;
  /** What the beads read after it, where that is known. */
  readonly total?: Decimal;
  /** `followsOn` is right work from a total that was already wrong. */
  readonly mark?: 'right' | 'followsOn' | 'wrong';
  /** The stage that is blamed, on the first row to blame it. */
  readonly blames?: number;
}

export function sheetOf(lines: readonly Line[]): SheetRow[] {
  const stages = lines.map(blamedStage);
  let isOff = false;
  return lines.flatMap((line, at): SheetRow[] => {
    const { entries, verdict, moments, after } = line;
    isOff = verdict === 'wrong' || (isOff && verdict !== 'mended');
    const wasNotWorked = verdict === 'unjudged' && (entries.length > 1 || moments.length === 1);
    const mark = (
      {
        right: isOff ? 'followsOn' : 'right',
        mended: 'right',
        shifted: 'followsOn',
        wrong: 'wrong',
        unjudged: undefined,
      } as const
    )[verdict];
    const blames = stages.indexOf(stages[at]) === at ? stages[at] : undefined;
    return entries.map((entry, index) =>
      wasNotWorked || index < entries.length - 1
        ? { entry, line }
        : { entry, line, total: after, mark, blames },
    );
  });
}
