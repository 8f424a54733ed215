/** What the abacus shows: the beads as they were left, a replay, the teacher's way, or a new try. */
export type ReviewView = 'myBeads' | 'myMoves' | 'showMe' | 'tryAgain';
