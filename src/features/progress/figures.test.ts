// A child's practice is noted down as it is stored, and each figure is counted from those notes.
import { seededRandom } from '@/core/number/random';
import { handIn } from '@/core/session/answering';
import { touch } from '@/core/session/timing';
import { i18n } from '@/i18n';
import { chainSummaries, flashBests, gradeBests } from '@/records';
import { examRecord } from '@/records/exam-record';
import { answered, examWish, gradedWish, launchRecords } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';

import { chainRow } from './history/rows';
import { loadOverview } from './overview';
import { changeOver, loadGrowth } from './week/growth';
import { loadWeekReport } from './week/week-report';

const TODAY = '2027-03-30';
const REVIEW_MS = 20_000;
let open, records, learnerId, notes;

beforeEach(async () => {
  disk.wipe();
  jest.useFakeTimers();
  open = await launchRecords();
  ({ records, learnerId } = open);
  notes = [];
});

const later = (ms) => (session) =>
  touch(session, { monotonicMs: session.stopwatch.readAt.monotonicMs + ms, wallMs: Date.now() });

/** "oox" is two right and one wrong. A wrong answer is looked over, unless the marks come at the end. */
async function practise(wish, marks, { daysAgo = 0, seconds = 10, id = `s${notes.length}` } = {}) {
  jest.setSystemTime(new Date(2027, 2, 30 - daysAgo, 12, 0, notes.length));
  const run = open.begin(id, { wish });
  const { items, policy } = run.session.plan;
  await run.change((fresh) => {
    const worked = [...marks].reduce((before, mark, index) => {
      const next = answered(later(seconds * 1000 - 4000)(before), mark === 'o');
      const reviewMs = mark === 'x' && policy.marks === 'each' ? REVIEW_MS : 0;
      const isProblem = items[index].help !== 'watch';
      notes.push({ wish, daysAgo, seconds, reviewMs, isProblem, isRight: mark === 'o' });
      return { ...later(reviewMs)({ ...next, index }), index: next.index };
    }, fresh);
    return marks.length < items.length ? { ...worked, ending: 'quit' } : handIn(worked, 'finished');
  });
}

const total = (list, count) => list.reduce((sum, note) => sum + Number(count(note)), 0);
const rows = async () =>
  (await chainSummaries(records, { learnerId, limit: 99 })).map((chain) => chainRow(i18n.t, chain));

test('the days, the rows, the weeks and the work for readiness agree with an independent count', async () => {
  const random = seededRandom(1);
  const wishes = [gradedWish('mul'), gradedWish('mul', 'plain', 9), gradedWish('mul', 'guided')];
  for (let daysAgo = 60; daysAgo >= 0; daysAgo -= random.int(0, 3)) {
    const marks = Array.from({ length: random.pick([3, 10]) }, () => random.pick([...'oox']));
    await practise(random.pick(wishes), marks, { daysAgo, seconds: random.int(12, 40) });
  }

  const listed = await rows();
  for (const [index, day] of (await loadOverview(records, learnerId, TODAY)).days.entries()) {
    const own = notes.filter(({ daysAgo }) => daysAgo === 29 - index);
    const counts = [own.length, total(own, (note) => note.isRight)];
    const ms = total(own, ({ seconds, reviewMs }) => seconds * 1000 + reviewMs);
    expect([day.problems, day.correct, day.activeMs]).toEqual([...counts, ms]);

    const ownRows = listed.filter(({ detail }) => detail.startsWith(`${index + 1} Mar`));
    const rowMs = ({ detail }) =>
      Date.parse(`1970-01-01T00:${/\d+:\d\d/.exec(detail)[0].padStart(5, '0')}Z`);
    expect(
      [(row) => row.outOf, (row) => row.correct, rowMs].map((count) => total(ownRows, count)),
    ).toEqual([...counts, ms]);
  }

  for (const turn of [0, -1]) {
    const { strands, strand, forms } = await loadGrowth(
      records,
      { learnerId, today: TODAY, count: 8 },
      turn,
    );
    expect(strands).toHaveLength(2);
    const alike = notes.filter(
      ({ wish }) => wish.grade === strand.source.grade && wish.style === 'plain',
    );
    expect(forms).toEqual(
      [7, 6, 5, 4, 3, 2, 1, 0].flatMap((weeksAgo) => {
        const own = alike.filter(({ daysAgo }) => Math.floor(daysAgo / 7) === weeksAgo);
        const mean = (count) => Math.round(total(own, count) / own.length);
        const figures = {
          seconds: mean((note) => note.seconds),
          percent: mean((note) => 100 * note.isRight),
        };
        return own.length > 0 ? { weeksAgo, answered: own.length, ...figures } : [];
      }),
    );
  }

  const { work } = await examRecord(records, learnerId, 'zenshuren', TODAY);
  const recent = notes.filter(({ daysAgo }) => daysAgo < 28);
  expect(
    ['answered', 'correct', 'activeMs'].map((name) => total(work, (one) => one[name])),
  ).toEqual([
    recent.length,
    total(recent, (note) => note.isRight),
    total(recent, (note) => note.seconds * 1000),
  ]);
});

test('moving up a grade does not look like getting worse', async () => {
  await practise(gradedWish('mul'), 'xxxooooooo', { daysAgo: 15, seconds: 20 });
  await practise(gradedWish('mul'), 'xooooooooo', { daysAgo: 8, seconds: 12 });
  await practise(gradedWish('mul', 'plain', 9), 'xxxxxooooo', { seconds: 45 });
  const changeAt = async (turn) =>
    changeOver((await loadGrowth(records, { learnerId, today: TODAY, count: 8 }, turn)).forms);
  expect(await changeAt(0)).toMatchObject({
    first: { seconds: 20, percent: 70 },
    last: { seconds: 12, percent: 90 },
    pace: 'faster',
    accuracy: 'moreAccurate',
  });
  expect(await changeAt(1)).toBeUndefined();
});

test('the week’s best and weakest rest on first tries alone, and the example is the latest mistake', async () => {
  await practise(gradedWish('mental_mitori'), 'oooooooooo', { daysAgo: 7 });
  await practise(gradedWish('mul', 'guided'), 'oooooooooo');
  await practise(gradedWish('mental_mul'), 'ooooxooooo', { daysAgo: 6 });
  await practise(gradedWish('mental_div'), 'xxxxxooooo', { daysAgo: 1, id: 'poor' });
  await practise(gradedWish('mental_div'), 'oxo');
  await practise({ kind: 'retry', sessionId: 'poor' }, 'ooooo');
  expect(await loadWeekReport(records, learnerId, TODAY)).toMatchObject({
    best: { source: { mode: 'mental_mul' }, correct: 9, answered: 10 },
    weakest: {
      source: { mode: 'mental_div' },
      strand: { correct: 7, answered: 13 },
      example: { attempt: { order: 1, isCorrect: false, task: { op: 'div' } } },
    },
  });
});

test('an example that was only watched is not a problem practised', async () => {
  const wish = { kind: 'lesson', lesson: 'mul' };
  await practise(wish, 'o'.repeat(open.begin('unsaved', { wish }).session.plan.items.length));
  expect(notes.length).toBeGreaterThan(1);
  expect(total(notes, (note) => note.isProblem)).toBe(1);
  expect((await loadOverview(records, learnerId, TODAY)).days.at(-1)).toMatchObject({
    problems: 1,
    correct: 1,
  });
  expect(await rows()).toMatchObject([{ name: 'How to multiply', correct: 1, outOf: 1 }]);
});

test('a stopped session is out of what was answered, and a sitting is one row with each day’s time', async () => {
  const marks = 'xxx'.padEnd(15, 'o');
  await practise(examWish('abacus', 9), marks, { id: 'sitting', daysAgo: 1 });
  expect(await rows()).toMatchObject([{ detail: '29 Mar · Took 2:30 · Unfinished' }]);
  await practise(examWish('abacus', 9), marks, { id: 'sitting', seconds: 8 });
  await practise(gradedWish(), 'ooo');
  expect(await rows()).toMatchObject([
    { detail: '30 Mar · Took 0:30 · Unfinished', correct: 3, outOf: 3 },
    { detail: '29 Mar · Took 2:30 · 30 Mar · Took 2:00 · Passed', correct: 24, outOf: 30 },
  ]);
  const certified = async (syllabus) =>
    (await examRecord(records, learnerId, syllabus, TODAY)).certified;
  expect([await certified('zenshuren'), await certified('nissho')]).toEqual([9, undefined]);
});

test('every flash setting keeps its best, and an abandoned try is none', async () => {
  const setting = (terms) => ({ kind: 'free-flash', digits: 1, terms, intervalMs: 1000 });
  for (const terms of [2, 3, 4, 5, 6, 7, 8])
    await practise(setting(terms), 'o'.repeat(terms).padEnd(10, 'x'));
  await practise(setting(8), 'oxxxxxxxxx');
  await practise(setting(2), 'ooooo');
  await practise({ kind: 'dan', dan: 1 }, 'x');
  expect(await flashBests(records, learnerId)).toEqual(
    [2, 3, 4, 5, 6, 7, 8].map((terms) => ({ source: setting(terms), correct: terms })),
  );
});

test('a grade’s best is out of ten, so the few problems that Today sets are none', async () => {
  const { plan } = open.begin('unsaved').session;
  await open.finishSession('short', { plan: { ...plan, items: plan.items.slice(0, 4) } });
  expect(await gradeBests(records, learnerId, 10)).toEqual({});
  await practise(gradedWish(), 'ooxxxxxxxx');
  expect(await gradeBests(records, learnerId, 10)).toEqual({ mitori: 2 });
});

test('guided work sets no best', async () => {
  await practise(gradedWish('mul'), 'ooxxxxxxxx');
  await practise(gradedWish('mul', 'guided'), 'oooooooooo');
  expect(await gradeBests(records, learnerId, 10)).toEqual({ mul: 2 });
});

test('a retry counts among a day’s problems, but not among its first tries', async () => {
  await practise(gradedWish(), 'ooooooxxxx', { id: 'first' });
  await practise({ kind: 'retry', sessionId: 'first' }, 'ooox');
  expect((await loadOverview(records, learnerId, TODAY)).days.at(-1)).toMatchObject({
    problems: 14,
    correct: 9,
    firstTries: 10,
    firstTryCorrect: 6,
  });
});
