import { useBySize } from '@/ui/layout/use-layout';

import type { ReviewView } from './review-view';

/** In dp: the answers and the words, a row of steps, and the most that each view takes from the beads. */
const ROOM = {
  short: { fixed: 150, row: 23, myBeads: 290, myMoves: 280, showMe: 280, tryAgain: 260 },
  phone: { fixed: 220, row: 36, myBeads: 440, myMoves: 430, showMe: 430, tryAgain: 380 },
  tablet: { fixed: 310, row: 48, myBeads: 560, myMoves: 560, showMe: 560, tryAgain: 500 },
};

/** The height that the review asks for above the abacus. Its table of steps gives way to the rest. */
export function usePanelHeight(view: ReviewView, rowCount: number): number {
  const room = useBySize(ROOM);
  return view === 'myBeads' ? Math.min(room.myBeads, room.fixed + room.row * rowCount) : room[view];
}
