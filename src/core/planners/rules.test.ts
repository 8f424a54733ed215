import { danRow, DANS } from '../syllabus/dan';
import { examPapers } from '../syllabus/exam';
import { exerciseOfParams } from './exercise-params';
import { GRADES } from '../syllabus/grades';
import { isPass, needsPro, nextFadeExercise, passesGrade } from './rules';

const graded = (style, mode = 'mitori', grade = 10) => ({ kind: 'graded', grade, mode, style });
const exam = { kind: 'exam', grade: 8, mode: 'mul', sitting: 'a' };
const flash = (digits, terms, intervalMs) => ({ kind: 'free-flash', digits, terms, intervalMs });
const outcome = (correct, total = 10, isRetry = false) => ({ correct, total, isRetry });

test.each([
  [graded('plain'), outcome(7), true, true],
  [graded('plain'), outcome(6), false, false],
  [graded('plain'), outcome(10, 10, true), false, false],
  [graded('plain'), outcome(8, 8), false, false],
  [graded('own-soroban'), outcome(7), true, true],
  [graded('guided'), outcome(10), false, false],
  [graded('read-aloud'), outcome(10), false, false],
  [graded('frame', 'mental_mul'), outcome(10), false, false],
  [{ kind: 'drill', technique: 'five' }, outcome(10), false, false],
  [{ kind: 'dan', dan: 1 }, outcome(7), true, false],
  [exam, outcome(10, 15), true, false],
  [exam, outcome(9, 15), false, false],
])('%j with %j: stamp %s, grade passed %s', (exercise, result, stamp, pass) => {
  expect([isPass(exercise, result), passesGrade(exercise, result)]).toEqual([stamp, pass]);
});

test('grades 6 to 1 need Pro', () => {
  expect(GRADES.filter((grade) => needsPro(graded('plain', 'mul', grade)))).toEqual([
    6, 5, 4, 3, 2, 1,
  ]);
});

test.each([
  [flash(1, 6, 1000), false],
  [flash(2, 2, 2000), false],
  [flash(1, 7, 1000), true],
  [flash(2, 3, 1000), true],
  [flash(1, 3, 900), true],
  [{ kind: 'dan', dan: 1 }, true],
  [{ kind: 'drill', technique: 'across100' }, false],
])('%j needs Pro: %s', (exercise, expected) => {
  expect(needsPro(exercise)).toBe(expected);
});

test('the last dan runs at the 200 ms floor, and none below it', () => {
  expect(DANS.map((dan) => danRow(dan).flashIntervalMs)).toEqual([
    667, 1000, 833, 750, 700, 667, 533, 400, 300, 200,
  ]);
});

test.each([
  [10, 'abacus', ['mitori']],
  [9, 'abacus', ['mitori', 'mul']],
  [8, 'abacus', ['mitori', 'mul', 'div']],
  [7, 'mental', ['mental_mitori']],
  [6, 'mental', ['mental_mitori', 'mental_mul', 'mental_div']],
  [10, 'flash', ['flash']],
])('the grade %d %s examination has %j', (grade, discipline, papers) => {
  expect(examPapers(grade, discipline)).toEqual(papers);
});

test.each([
  ['faint', outcome(9), 'touch'],
  ['touch', outcome(10), 'frame'],
  ['frame', outcome(10), 'plain'],
  ['faint', outcome(8), undefined],
  ['faint', outcome(9, 9, true), undefined],
  ['plain', outcome(10), undefined],
])('after %s beads with %j comes %s', (style, result, next) => {
  expect(nextFadeExercise(graded(style, 'mental_mul'), result)?.style).toBe(next);
});

test.each([
  graded('guided', 'div', 1),
  flash(3, 15, 200),
  { kind: 'dan', dan: 10 },
  { kind: 'drill', technique: 'ten' },
])('a link carries %j', (exercise) => {
  const params = Object.fromEntries(
    Object.entries(exercise).map(([key, value]) => [key, String(value)]),
  );
  expect(exerciseOfParams(params)).toEqual(exercise);
});

test.each([
  {},
  { grade: '99', mode: 'mitori' },
  { grade: '10', mode: 'roots' },
  { grade: '10', mode: 'flash', style: 'guided' },
  { grade: ['10', '9'], mode: 'mul' },
  { kind: 'exam', grade: '10', mode: 'mul' },
  { kind: 'dan', dan: '11' },
  { kind: 'free-flash', digits: '3', terms: '15', intervalMs: '199' },
  { kind: 'free-flash', digits: '1', terms: '1e9', intervalMs: '500' },
])('the link %j is nonsense', (params) => {
  expect(exerciseOfParams(params)).toBeUndefined();
});
