import { seededRandom } from '@/core/number/random';
import { subjectItems } from '@/core/planners/paper-items';
import { papersOf } from '@/core/syllabus/examinations';
import { needsReading } from '@/core/tasks/quantity';

import { attemptAt, div, itemFor, list, mul, properTotals, traceThrough } from './attempts';

/** As the top grades set them: rounded to three places, or to a whole yen. */
export const plain = (task) => ({ ...task, places: 3 });
export const yen = (task) => ({ ...task, places: 0, isYen: true });

/** Each with what the work comes to, and its answer. */
export const WORKED_EXAMPLES = [
  [plain(mul(168, 0.0225)), '3.78', '3.78'],
  [plain(mul(1562.9, 40.9)), '63922.61', '63922.61'],
  [plain(mul(0.665, 83364.7)), '55437.5255', '55437.526'],
  [plain(mul(0.258, 0.036)), '0.009288', '0.009'],
  [yen(mul(6100, 0.145)), '884.5', '885'],
  [plain(div(9.5128, 0.23)), '41.36', '41.36'],
  [plain(div(31.0899, 6.49)), '4.7904', '4.79'],
  [plain(div(0.0453246, 0.89169)), '0.0508', '0.051'],
  [plain(div(0.936, 0.0048)), '195', '195'],
  [yen(div(2817, 0.64)), '4401.5', '4402'],
];

export const BELOW_ZERO = [list(15, 22, -63, 10), list(3280, -5240, 2500), list(51, -82, 37, -26)];

const FRAME = { rodCount: 27, unitRod: 13 };

export const writtenItem = (task) =>
  itemFor(task, { input: { kind: 'keypad', frame: FRAME, decimals: true } });

/** Worked on the screen's beads, through these totals or else as the teacher does, and then typed. */
export const worked = (task, answer, totals = properTotals(task)) =>
  attemptAt(writtenItem(task), { trace: traceThrough(totals), typed: `${answer}` });

/** Worked on a real soroban, so that only the answer is known. */
export const onPaper = (task, answer) =>
  attemptAt(itemFor(task, { input: { kind: 'keypad', decimals: true } }), { typed: `${answer}` });

/** Those tasks of a top grade's abacus papers that have a point, a rounding or a sign. */
export const paperTasks = (syllabus, grade, seed) =>
  papersOf({ syllabus, grade, discipline: 'abacus' })
    .flatMap(({ subjects }) => subjects)
    .flatMap((subject) => subjectItems(subject, grade, seededRandom(seed)))
    .map(({ task }) => task)
    .filter(needsReading);
