import { nextExam, readinessFor } from './readiness';

const MODES = ['mitori', 'mul', 'div'];
const examOf = (syllabus, grade) => ({ syllabus, grade, discipline: 'abacus' });
const graded = (grade, style = 'plain') => ({ kind: 'graded', grade, style });
const subject = (syllabus, grade) => ({ kind: 'subject', syllabus, grade });

/** Twenty answers in each subject, as [right, seconds each]. */
const worked = (source, ...forms) =>
  MODES.map((mode, index) => {
    const [correct, seconds] = forms[index] ?? [19, 15];
    return { source: { ...source, mode }, mode, answered: 20, correct, activeMs: seconds * 20_000 };
  });

test.each([
  // 15 × 0.95 = 14.25 in each.
  [[], 'ready', [14, 14, 14], { mode: 'mitori', need: 'accuracy' }],
  // 420 s ÷ 40 s = 10.5 problems, of which 95% are right.
  [[[19, 40]], 'nearly', [9, 14, 14], { mode: 'mitori', need: 'speed' }],
  // Exactly the pass mark is a toss of a coin.
  [[undefined, [14, 15]], 'nearly', [14, 10, 14], { mode: 'mul', need: 'accuracy' }],
  // Eight is four fifths of the pass mark.
  [[[11, 15]], 'nearly', [8, 14, 14], { mode: 'mitori', need: 'accuracy' }],
  [[[10, 15]], 'notYet', [7, 14, 14], { mode: 'mitori', need: 'accuracy' }],
  [[undefined, undefined, [8, 30]], 'notYet', [14, 14, 5], { mode: 'div', need: 'accuracy' }],
  [Array(3).fill([20, 10]), 'ready', [15, 15, 15], undefined],
])('where every subject must pass, %j is %s', (forms, verdict, points, focus) => {
  const readiness = readinessFor(examOf('zenshuren', 8), worked(graded(8), ...forms));
  expect(readiness).toMatchObject({ verdict, focus });
  expect(readiness.scores.map((score) => score.points)).toEqual(points);
});

test('poor work is forgotten once forty answers have come since', () => {
  const [good, poor] = [worked(graded(8)), worked(graded(8), [2, 90])];
  const verdictAfter = (...work) => readinessFor(examOf('zenshuren', 8), work.flat()).verdict;
  expect([verdictAfter(good, poor), verdictAfter(good, good, poor)]).toEqual(['notYet', 'ready']);
});

test('where only the total counts, two strong subjects carry a weak one', () => {
  const work = worked(subject('nissho', 8), [20, 30], [20, 15], [8, 30]);
  expect(readinessFor(examOf('nissho', 8), work)).toMatchObject({
    verdict: 'ready',
    scores: [{ points: 100 + 50 + 20, fullMarks: 200, passScore: 120 }],
    focus: { mode: 'div' },
  });
});

test.each([
  ['guided work', 'zenshuren', 8, graded(8, 'guided'), [15, 15, 15]],
  ['an easier grade', 'zenshuren', 8, graded(9), [15, 15, 15]],
  ['a child’s own soroban', 'zenshuren', 8, graded(8, 'own-soroban'), [0, 0, 0]],
  ['whole numbers, for a paper with decimals', 'zenshuren', 3, graded(3), [0, 15, 15]],
  ['shorter lists than the paper’s', 'nissho', 6, graded(6), [10, 0, 0]],
  ['a mock', 'nissho', 3, { kind: 'paper', ...examOf('nissho', 3) }, [0, 0, 0]],
  [
    'a mock on paper',
    'nissho',
    3,
    { kind: 'paper', ...examOf('nissho', 3), isOnPaper: true },
    [10, 15, 15],
  ],
])('after %s, %s grade %d lacks these answers', (_, syllabus, grade, source, lacking) => {
  const { subjects, verdict } = readinessFor(examOf(syllabus, grade), worked(source));
  expect(subjects.map((one) => one.lacking)).toEqual(lacking);
  expect(verdict).toBe(lacking.some(Boolean) ? 'tooLittle' : 'ready');
});

test.each([
  ['no work', [], undefined, 10],
  ['a certificate', worked(graded(8)), 8, 7],
  ['the last certificate', [], 1, 1],
  ['one subject of a later grade', worked(graded(7)).slice(0, 1), undefined, 7],
  ['good work at two grades', [...worked(graded(8)), ...worked(graded(7))], undefined, 7],
  [
    'a poor try at a harder grade',
    [...worked(graded(5), [2, 90]), ...worked(graded(8), [14, 15])],
    9,
    8,
  ],
])('the next examination, after %s', (_, work, certified, grade) => {
  expect(nextExam({ work, certified }, 'zenshuren', 10).exam.grade).toBe(grade);
});
