import { useLayoutEffect } from 'react';

import { useMovePlayer, type AbacusController, type MovePlayer } from '@/abacus';
import { diagnose, type Diagnosis, type Finding } from '@/core/coach/diagnosis';
import type { Line } from '@/core/coach/follow/lines';
import { guideAlong } from '@/core/coach/guide';
import { ownMoves, partsToRedo } from '@/core/coach/replays';
import { sheetOf, type SheetRow } from '@/core/coach/sheet';
import type { SlipKind } from '@/core/coach/slips';
import { writeNumber } from '@/core/number/digits';
import type { Attempt } from '@/core/session/attempt';
import { isWrittenOut, type Item } from '@/core/session/item';
import { quotientRod, wrongDigits } from '@/core/session/marking';
import type { Entry } from '@/core/tasks/entry';
import {
  remarkOn,
  useDemonstration,
  useGuide,
  type Caption,
  type Guidance,
} from '@/features/coach';
import { useTranslation } from '@/i18n';
import { knownHabits, useLearner, useRecordsQuery } from '@/records';
import { useLayout } from '@/ui/layout/use-layout';
import { useStateFor } from '@/ui/state/use-state-for';

import type { Beads } from '../bench/bench';
import type { ReviewView } from './review-view';
import { usePanelHeight } from './use-panel-height';

export interface Review {
  readonly item: Item;
  readonly attempt: Attempt;
  readonly rows: readonly SheetRow[];
  readonly findingCount: number;
  readonly view: ReviewView;
  /** The finding in hand, from 0, and its line. */
  readonly index: number;
  readonly line: Line | undefined;
  /** The step that the coach's words are about. */
  readonly entry: Entry | undefined;
  readonly words: Caption;
  /** A flash has a replay of its own, which on most screens leaves no room for words. */
  readonly hasSpeech: boolean;
  readonly hasMoves: boolean;
  readonly canTryAgain: boolean;
  readonly player: MovePlayer | undefined;
  readonly guide: Guidance | undefined;
  readonly beads: Beads | undefined;
  readonly panelHeight: number;
  /** Begins a view afresh, even the one that is showing. */
  readonly open: (view: ReviewView) => void;
  readonly nextFinding: () => void;
}

/** The child has this long to find each step alone. */
const HAND_DELAY_MS = 3000;

/** The review must open whatever becomes of the coach. */
function diagnoseSafely(attempt: Attempt, habits: readonly SlipKind[] | undefined): Diagnosis {
  try {
    return diagnose(attempt, habits);
  } catch {
    return { lines: [], findings: [] };
  }
}

function entryOf({ question }: Finding, line: Line | undefined): Entry | undefined {
  if (line?.entries.length === 1) return line.entries[0];
  return question?.isPlaced ? question.entry : undefined;
}

/** The state of Mistake Review, once there is a wrong attempt to look at. */
export function useReview(
  item: Item,
  attempt: Attempt | undefined,
  abacus: AbacusController,
  opensOnReplay = false,
): Review | undefined {
  const { t } = useTranslation();
  const { id } = useLearner();
  const habits = useRecordsQuery(['skills', id, 'habits'], (records) =>
    knownHabits(records, id),
  ).data;
  const [diagnosis] = useStateFor(attempt, () => attempt && diagnoseSafely(attempt, habits));
  const hasMoves = (attempt?.beads ?? '0') !== '0';
  const [shown, setShown] = useStateFor<Pick<Review, 'view' | 'index'>>(attempt, () => ({
    view: opensOnReplay && hasMoves && attempt?.trace ? 'myMoves' : 'myBeads',
    index: 0,
  }));
  const { view, index } = shown;
  const finding = diagnosis?.findings[index] ?? {};
  const line = finding.fact && 'line' in finding.fact ? finding.fact.line : undefined;
  const redone = line ? partsToRedo(line, abacus) : [];

  const trace = attempt?.trace;
  const replay = useMovePlayer(
    abacus,
    useStateFor(shown, () =>
      view === 'myMoves' && trace && diagnosis ? ownMoves(trace, diagnosis.lines, line) : undefined,
    )[0],
  );
  const demonstration = useDemonstration(
    abacus,
    view === 'showMe' ? attempt?.task : undefined,
    line,
  );
  const guide = useGuide(
    abacus,
    view === 'tryAgain' ? shown : undefined,
    () => guideAlong({ parts: redone }),
    HAND_DELAY_MS,
  );
  const finalBeads = view === 'myBeads' ? attempt?.beads : undefined;
  useLayoutEffect(() => {
    if (finalBeads && finalBeads !== abacus.value()) abacus.set(finalBeads);
  }, [abacus, finalBeads]);
  const { isShort, isLandscape } = useLayout();
  const { task } = attempt ?? item;
  const rows = sheetOf(diagnosis?.lines ?? []);
  const rowCount = task.op === 'list' ? task.operands.length : Math.max(rows.length, 3) + 1;
  const panelHeight = usePanelHeight(view, rowCount);
  if (!attempt || !diagnosis) return undefined;

  const player = view === 'myMoves' ? replay : demonstration?.player;
  const replayWords = {
    lead: t('coach.replay'),
    detail: t('coach.beadsSaid', { total: writeNumber(replay.value) }),
  };
  const isOnBeads = item.input.kind === 'beads';
  const beads = {
    locked: !guide,
    controller: abacus,
    markedRod: quotientRod(task),
    cues: guide?.store ?? player?.cues,
    wrongDigits:
      view === 'myBeads' && isOnBeads ? wrongDigits(task, attempt.beads ?? '0') : undefined,
  };
  return {
    item,
    attempt,
    rows,
    findingCount: diagnosis.findings.length,
    view,
    index,
    line,
    entry: demonstration ? demonstration.part : entryOf(finding, line),
    words:
      view === 'myMoves' ? replayWords : (demonstration?.caption ?? remarkOn(t, task, finding)),
    hasSpeech: item.prompt.kind !== 'flashed' || view !== 'myBeads' || !(isShort || isLandscape),
    panelHeight,
    hasMoves,
    canTryAgain: redone.length > 0,
    player,
    guide,
    beads: view !== 'myBeads' || isOnBeads || (isWrittenOut(item) && hasMoves) ? beads : undefined,
    open(next) {
      if (next === view) demonstration?.player.play();
      setShown(() => ({ view: next, index }));
    },
    nextFinding: () =>
      setShown(() => ({ view: 'myBeads', index: (index + 1) % diagnosis.findings.length })),
  };
}
