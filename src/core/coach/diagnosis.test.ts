import fc from 'fast-check';

import {
  attemptAt,
  div,
  itemFor,
  list,
  mul,
  onBeads,
  properTotals,
  traceThrough,
  typed,
} from '@test/attempts';
import { BELOW_ZERO, paperTasks, writtenItem } from '@test/written-tasks';

import { plus } from '../number/decimal';
import { seededRandom } from '../number/random';
import { composeTasks } from '../planners/compose';
import { wholeFrame } from '../soroban/soroban';
import { lastValueOf, momentsOf } from '../soroban/trace';
import { GRADES, MODES_OF } from '../syllabus/grades';
import { changeOf } from '../tasks/entry';
import { frameFor } from '../tasks/frame';
import { needsReading, quantityOn } from '../tasks/quantity';
import { answerOf } from '../tasks/task';
import { blamedStage, diagnose } from './diagnosis';

/** Each finding in short: the stage that is blamed, what is stated, and what is asked. */
function said(attempt, habits?) {
  return diagnose(attempt, habits).findings.map(({ fact, question }) =>
    [
      fact?.line && blamedStage(fact.line),
      fact?.is === 'slip' ? fact.line.certain.join('+') : fact?.is,
      question && `${question.kind}?`,
    ]
      .filter((word) => word !== undefined)
      .join(' '),
  );
}
const marks = (attempt) =>
  diagnose(attempt).lines.map(({ after, verdict }) => `${after} ${verdict}`);

test.each([
  ['from the left', mul(757, 2), [1000, 1500, 1510, 1560, 1564]],
  ['from the right', mul(227, 6), [2, 12, 62, 162]],
  ['with a bead brushed', mul(86, 5), [400, 420, 320, 420, 425]],
  ['short of one term', list(78, 26, 70, 35, 30), [100, 150, 160, 161]],
])('an answer put down %s is given no kind as fact', (_, task, totals) => {
  const facts = diagnose(onBeads(task, totals)).findings.map(({ fact }) => fact?.is);
  expect(facts).toHaveLength(1);
  expect(facts).not.toContain('slip');
});

test('a product went on twice only if it stood there once', () => {
  expect(said(onBeads(mul(8, 8), [64, 128]))).toEqual(['0 twice']);
  expect(said(onBeads(mul(8, 8), [128]))).not.toContain('0 twice');
});

test('slips that cancel are not taken for a fumbled step in the head', () => {
  const totals = [839, 339, 1339, 1335, 1336, 1335, 1345, 1335, 1338, 1333, 1323];
  expect(said(onBeads(list(839, 501, -17), totals))).toEqual(['1 five', '2 five']);
});

test.each([
  ['a missed carry', list(16, 2, 4, 21), [16, 18, 12, 33], '2 carryMissed'],
  ['a missed borrow', list(42, -7, 21), [42, 45, 66], '1 carryMissed'],
  ['both carries of a term', list(28, 41, 65, 7), [28, 69, 24, 21, 31], '2 carryMissed'],
  ['a doubled carry', list(16, 2, 4, 21), [16, 18, 12, 22, 32, 53], '2 carryDoubled'],
  ['a skipped term', list(16, 2, 41, 21), [16, 57, 78], '1 skipped'],
  ['work that stops short', list(16, 2, 41, 21), [16, 18], '2 skipped'],
  ['a term entered twice', list(11, 23, 2, 20), [11, 34, 57, 59, 79], '1 twice'],
  ['adding a minus term', list(36, -12, 21), [36, 48, 69], '1 sign'],
  ['a five left behind', list(16, 7, 21), [16, 28, 49], '1 five'],
  ['a wrong complement', list(18, 7, 21), [18, 26, 47], '1 complement'],
  ['the wrong rod', list(16, 3, 21), [16, 46, 67], '1 wrongRod'],
  ['swapped digits', list(11, 26, 10), [11, 73, 83], '1 misread'],
  ['a table slip', mul(87, 6), [540, 582], '0 table'],
  [
    'a slip after a fresh start',
    list(16, 2, 4, 21),
    [19, 'clear', 17, 16, 18, 12, 33],
    '2 carryMissed',
  ],
  ['a slip after two terms in the head', list(16, 21, 4, 21), [37, 31, 52], '2 carryMissed'],
  [
    'a slip after a corrected guess',
    div(864, 27),
    [864, 40864, 40064, 30264, 30054, 32054, 32014],
    '2 skipped',
  ],
  ['a guess left too small', div(56, 7), [56, 756, 707], '1 digitTooSmall'],
  ['a guess left too big', div(56, 7), [56, 956], '1 digitTooBig'],
  [
    'a product borrowed from the guess itself',
    div(81, 27),
    [81, 4081, 4001, 3973],
    '1 digitTooBig',
  ],
  ['a dividend set wrong', div(84, 2), [48, 2048, 2008, 2408, 2400], '0 misread'],
  [
    'a slip among twenty digits',
    list('12345678901234567818', 4, 21),
    ['12345678901234567818', '12345678901234567812', '12345678901234567833'],
    '1 carryMissed',
  ],
  [
    'a slip among the hundredths',
    list(0.16, 0.02, 0.04, 0.21),
    [0.16, 0.18, 0.12, 0.33],
    '2 carryMissed',
  ],
])('finds %s', (_, task, totals, finding) => {
  expect(said(onBeads(task, totals))).toEqual([finding]);
});

describe('with follow-through', () => {
  test('every dropped carry is found, and no total is claimed that never stood', () => {
    const attempt = onBeads(list(8, 41, 65, 7, 47), [8, 49, 4, 1, 48]);
    expect(marks(attempt)).toEqual(['8 right', '49 right', '4 wrong', '1 wrong', '48 right']);
    expect(said(attempt)).toEqual(['2 carryMissed', '3 carryMissed']);
  });

  test('slips that cancel are both found, though the answer is right', () => {
    const attempt = onBeads(list(28, 4, 51, -9), [28, 22, 73, 74]);
    expect([attempt.isCorrect, said(attempt)]).toEqual([true, ['1 carryMissed', '3 carryMissed']]);
  });

  test('putting a slip right later is no second slip', () => {
    expect(marks(onBeads(list(28, 4, 51, -22, 6), [28, 22, 73, 51, 57, 67]))).toEqual([
      '28 right',
      '22 wrong',
      '73 right',
      '51 right',
      '67 mended',
    ]);
  });

  test('a subtraction that an earlier slip made impossible is not blamed', () => {
    expect(said(onBeads(list(68, 51, -32, 11), [68, 19, 87, 98]))).toEqual(['1 carryMissed']);
  });

  test('a whole product one rod left is one slip', () => {
    const attempt = onBeads(mul(345, 7), [21000, 23800, 24150]);
    expect(said(attempt)).toEqual(['0 wrongRod']);
    expect(marks(attempt)).toEqual(['21000 wrong', '23800 shifted', '24150 shifted']);
  });
});

describe('where two causes leave the same beads', () => {
  const attempt = onBeads(list(36, 5), [36, 31]);

  test('only the totals are stated', () => {
    const [{ fact }] = diagnose(attempt).findings;
    expect(fact).toMatchObject({
      is: 'totals',
      line: { before: '36', expected: '41', after: '31' },
    });
  });

  test.each(['carryMissed', 'sign'])('a known habit, %s, chooses the question', (habit) => {
    expect(said(attempt, ['table', habit])).toEqual([`1 totals ${habit}?`]);
  });

  test('a habit within the problem still makes no fact', () => {
    expect(said(onBeads(list(18, 9, 19, 5), [18, 17, 26, 21]), ['sign']).at(-1)).toBe(
      '3 totals carryMissed?',
    );
  });
});

describe('division', () => {
  test('30 ÷ 6 with the 5 one rod too far right', () => {
    const [{ fact }, ...others] = diagnose(onBeads(div(30, 6), [30, 80, 50])).findings;
    expect(others).toEqual([]);
    expect(fact).toMatchObject({
      is: 'slip',
      entry: { purpose: { kind: 'estimate' }, amount: '5' },
      line: { slips: [{ kind: 'wrongRod', rodsOff: -1 }] },
    });
  });

  test.each([
    ['on the ones rod', onBeads(div(56, 7), [7])],
    ['typed', typed(div(56, 7), 7)],
  ])('56 ÷ 7 answered 7, %s, is multiplied back and no step is blamed', (_, attempt) => {
    expect(diagnose(attempt)).toMatchObject({
      lines: [],
      findings: [
        { fact: { is: 'check', given: '7', product: '49' }, question: { kind: 'digitTooSmall' } },
      ],
    });
  });

  test.each([
    [[2538, 22538], { stage: 1, places: [2, 0] }],
    [[2538, 22538, 20738, 28738, 28018, 28218], { stage: 3, places: [0, 0] }],
  ])('2538 ÷ 9 through %j names which 2 lost its subtraction', (totals, entry) => {
    expect(diagnose(onBeads(div(2538, 9), totals)).findings).toMatchObject([
      { fact: { is: 'slip', entry: { ...entry, amount: '-18' }, line: { certain: ['skipped'] } } },
    ]);
  });

  test('a digit that was raised for no reason should have stayed', () => {
    const totals = `200000 210000 212000 212100 212150 212180 212184 5212184 9212184 9112184
      9212184 9112184 9122184 9132184 9032184 9132184 9032184 8032184 8082184
      8052184 8072184 8022184 8020184 8021184 8020184 8220184 8720184 8820184
      8810184 8811184 8812184 8813184 8814184 8813184 8814184 8804184 8803184
      8802184 8801184 8801684 8801984 8801884 8801984 8800984 8850984 8860984
      8850984 8890984 8840984 8840484 8840184 8840084 8840074 8840034 8840024
      8800024 8860024 8850024 8850004 8850014 8850004 8850000`.split(/\s+/);
    const trace = totals.map((value, index) => ({ atMs: 400 * (index + 1), value }));
    const { lines } = diagnose(attemptAt(itemFor(div(212184, 24)), { trace }));
    expect(lines.find(({ verdict }) => verdict === 'wrong')).toMatchObject({
      after: '8850024',
      expected: '8840024',
    });
  });

  test('a dividend, and then an answer from the head, is only multiplied back', () => {
    expect(said(onBeads(div(84, 2), [84, 43]))).toEqual(['check digitTooBig?']);
  });

  test('a typed quotient without its zero raises the question of rods', () => {
    expect(said(typed(div(921, 3), 37))).toEqual(['check wrongRod?']);
  });
});

describe('an answer with no steps to see', () => {
  test.each([
    ['set on the beads', onBeads(list(16, 2, 4, 21, 9), [42])],
    ['set for two terms', onBeads(list(36, 5), [31])],
    ['typed', typed(list(16, 23, 47), 63)],
  ])('states nothing: %s', (_, attempt) => {
    const { lines, findings } = diagnose(attempt);
    expect([lines, findings.map(({ fact }) => fact)]).toEqual([[], [undefined]]);
  });

  test.each([
    [list(16, 23, 47), 63, [], 'skipped?'],
    [list(8, 41, 65, 7, 47), 48, [], 'carryMissed?'],
    [mul(345, 7), 24150, [], 'wrongRod?'],
    [list(36, 5), 31, [], ''],
    [list(36, 5), 31, ['carryMissed'], 'carryMissed?'],
  ])('%j typed as %d with habits %j asks "%s"', (task, answer, habits, question) => {
    expect(said(typed(task, answer), habits)).toEqual([question]);
  });
});

describe('with beads to work on and a keypad', () => {
  const item = itemFor(list(16, 23, 40), { input: { kind: 'keypad', frame: wholeFrame(7) } });

  test('right beads and a wrong answer are a slip in copying', () => {
    expect(said(attemptAt(item, { trace: traceThrough([16, 39, 79]), typed: '97' }))).toEqual([
      'copied',
    ]);
  });

  test('finishing in the head is not skipping', () => {
    expect(said(attemptAt(item, { trace: traceThrough([16, 39]), typed: '79' }))).toEqual([]);
  });
});

test('a product taken from the right is marked in that order', () => {
  expect(marks(onBeads(mul(234, 2), [8, 68, 668]))).toEqual(['8 right', '68 right', '668 wrong']);
});

const gradedTask = fc
  .tuple(fc.constantFrom(...GRADES), fc.constantFrom(...MODES_OF.abacus), fc.integer())
  .map(([grade, mode, seed]) => composeTasks(grade, mode, 1, seededRandom(seed))[0]);

const anyTask = fc.oneof(
  { arbitrary: gradedTask, weight: 2 },
  fc.constantFrom(...paperTasks('zenshuren', 3, 1), ...BELOW_ZERO, ...BELOW_ZERO),
);

/** An answer with a point, a rounding or a sign is typed. */
const attemptThrough = (task, trace, typed = answerOf(task)) =>
  attemptAt((needsReading(task) ? writtenItem : itemFor)(task), { trace, typed });

test('right work has no slip, whichever digits a division guesses', () => {
  fc.assert(
    fc.property(anyTask, fc.integer({ min: 1, max: 9 }), (task, digit) => {
      const totals = properTotals(task, ({ firstGuess }) => Math.min(firstGuess, digit));
      expect(said(attemptThrough(task, traceThrough(totals)))).toEqual([]);
    }),
    { seed: 1, numRuns: 45 },
  );
});

test('whatever the hand does, the lines tell the trace, and a wrong answer has a finding', () => {
  const nudge = fc.record({ at: fc.nat(), rod: fc.nat(5), digit: fc.nat(9) });
  fc.assert(
    fc.property(anyTask, fc.array(nudge, { minLength: 1, maxLength: 12 }), (task, nudges) => {
      const trace = traceThrough(properTotals(task));
      for (const { at, rod, digit } of nudges)
        Object.assign(trace[at % trace.length], { rod: rod - frameFor([task]).unitRod, digit });
      const attempt = attemptThrough(task, trace, quantityOn(task, lastValueOf(trace)));
      const { lines, findings } = diagnose(attempt);

      const stood = momentsOf(trace).map(({ value }) => value);
      let at = 0;
      for (const { before, after, expected, entries, verdict } of lines) {
        expect(before).toBe(stood[at]);
        at = stood.indexOf(after, at);
        expect(at).not.toBe(-1);
        expect(expected).toBe(entries.map(changeOf).reduce(plus, before));
        if (verdict !== 'unjudged') expect(after === expected).toBe(verdict === 'right');
      }
      expect(attempt.isCorrect || findings.length > 0).toBe(true);
    }),
    { seed: 2, numRuns: 75 },
  );
});
