/** How surprising each thing is, in the units of `Account.cost`: 2.3 more is ten times rarer. */
export const COST = {
  // Harmless
  extraStroke: 2.8,
  extraVisit: 4,
  /** A move that is taken straight back. */
  flick: 1.6,
  /** A stroke that is made in pieces. */
  beadByBead: 1.2,
  /** Beyond this much on one rod, further waste counts half. */
  fumble: 7,
  /** A digit and its carry made as one move. */
  shortcut: 2.5,
  /** Moves that end where they began. */
  detour: 3.5,
  inHead: 3.5,
  eachMoreInHead: 0.4,
  /** A total that was worked in the head, and yet stood on the beads in passing. */
  coincidence: 2,
  otherOrder: 2,
  mended: 6,
  /** A step that ends in mid-flow, with a longer pause close by. */
  mostForNoPause: 1.5,

  // Slips of the fingers
  carryMissed: 4,
  carryDoubled: 5,
  fiveLeftBehind: 4.3,
  fiveNeedless: 5.3,
  complement: 4.4,
  eachBeadOff: 0.6,
  miscount: 8,
  strayBead: 8.5,
  slipInHead: 1.5,

  // Slips of a whole number
  skipped: 4.5,
  twice: 5,
  sign: 5,
  wrongRod: 5,
  misread: 5.5,
  table: 5.5,
  /** For the less likely form of a slip, such as two rods off. */
  rarerForm: 3,
  unknown: 6,
  eachUnknownVisit: 2.3,

  // Quotient digits
  likelyGuess: 1,
  nearGuess: 2.5,
  wildGuess: 4.5,
  neededCorrection: 0.3,
  needlessCorrection: 4,
  uncorrected: 3.5,
  /** In a way of the child's own to the right digit and remainder. */
  eachOwnStroke: 0.6,
  mostForOwnWay: 9,
  /** Any digit, once an earlier slip has left none that is right. */
  noRightDigit: 3.2,

  /** The least for whatever is done when there is too little to take away. */
  noRightMove: 1.7,

  // Work that cannot be followed
  answerOnly: 6,
  eachStepNotShown: 1.2,
  lost: 8,
  eachLostDigit: 4,
  eachLostMove: 0.6,

  /** Taken off a slip of a kind that the attempt has shown already. */
  habit: 2.8,
  /** The same, for work that goes on from a wrong rod. */
  wrongRodAgain: 4,
} as const;
