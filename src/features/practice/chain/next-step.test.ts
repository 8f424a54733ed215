import { answerAs, startOf } from '@test/course';
import { launchRecords } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';

import { seededRandom } from '@/core/number/random';
import { planPrinted } from '@/core/planners/printed';
import { endPaper } from '@/core/session/on-paper';
import { withWork } from '@/core/session/session';
import { comeBack, touch } from '@/core/session/timing';
import { answerOf } from '@/core/tasks/task';
import {
  closeChain,
  courseHistory,
  coursePlace,
  createSessionSaver,
  loadCertificate,
  savePrintedPaper,
  saveStart,
  stampedDates,
} from '@/records';
import { deleteRecords, moveChain } from '@/records/ownership';
import { waitingPapers } from '@/records/printed-papers';

import { firstStep, stepAfter } from './next-step';

const TODAY = { kind: 'today' };
const PAIRS = { kind: 'unit', unit: 'five-pairs' };
const onDay = (day: number) => jest.setSystemTime(new Date(2026, 2, day, 16));

let app;
let chainCount = 0;
const launch = async () => (app = { ...(await launchRecords()), isPro: false });
const begin = (wish) =>
  firstStep(
    app,
    { id: `chain-${++chainCount}`, learnerId: app.learnerId, wish, sessions: [] },
    undefined,
  );
const placeOf = (id = app.learnerId) => coursePlace(app.records, id);
const stampsOf = (id = app.learnerId) => stampedDates(app.records, id, '2026-03-01', '2026-03-31');

/** Works the step's session at twenty seconds an item, leaving it after `count` of them. */
async function work({ chain, session: first }, { count = Infinity, how = 'right' } = {}) {
  const save = createSessionSaver(app.outbox, chain, first);
  let session = comeBack(first, { monotonicMs: 0, wallMs: Date.now() });
  first.plan.items.slice(0, count).forEach((_, index) => {
    const later = touch(
      { ...session, index },
      { monotonicMs: 20_000 * (index + 1), wallMs: Date.now() },
    );
    session = answerAs(later, how);
  });
  session = { ...session, ending: session.ending ?? 'quit' };
  await save(session);
  return { ...chain, sessions: [...chain.sessions.slice(0, -1), session] };
}

const goOn = async (step, options?) => stepAfter(app, await work(step, options), false);

async function finish(wish, options?) {
  let step = await begin(wish);
  while (step.kind === 'session') step = await goOn(step, options);
  await app.outbox.post((tx) => tx.run(`update chains set state = 'done'`));
  return step.chain;
}

beforeEach(async () => {
  disk.wipe();
  jest.useFakeTimers();
  onDay(1);
  await launch();
});

test('a day earns its stamp only at its end, and the next day’s review makes its units learnt', async () => {
  await goOn(await begin(TODAY));
  expect(await stampsOf()).toEqual([]);
  await finish(TODAY);
  expect(await stampsOf()).toEqual(['2026-03-01']);
  expect(await placeOf()).toMatchObject({ passed: ['numbers-1-4', 'numbers-5-9'], learnt: [] });
  onDay(2);
  await finish(TODAY);
  expect((await placeOf()).learnt).toEqual(['numbers-1-4', 'numbers-5-9']);
});

test('a day that is left keeps its parts and its answers, and goes on as the same chain', async () => {
  const left = await goOn(await goOn(await begin(TODAY)), { count: 3 });
  expect(left.kind).toBe('left');
  await app.outbox.post(async () => {});
  await launch();
  const resumed = await begin(TODAY);
  expect(resumed.chain.id).toBe(left.chain.id);
  expect(resumed.session.plan.source).toEqual({ kind: 'unit', unit: 'numbers-1-4', step: 'alone' });
  expect((await goOn(resumed)).session.plan.items).toHaveLength(2);
});

test('a kill just after the tenth answer does not lose the pass', async () => {
  const { id } = await work(await goOn(await goOn(await begin(PAIRS))));
  onDay(2);
  await launch();
  await firstStep(app, { wish: PAIRS }, id);
  await app.outbox.post(async () => {});
  expect((await courseHistory(app.records, app.learnerId)).rounds.at(-1)).toMatchObject({
    verdict: 'passed',
    localDate: '2026-03-01',
  });
});

test('a day that is closed after its last answer gets its own stamp at the next launch', async () => {
  const { id } = await finish(TODAY);
  for (const undo of ['delete from stamps', `update chains set state = 'open'`]) disk.query(undo);
  onDay(2);
  await launch();
  expect((await firstStep(app, { wish: TODAY }, id)).kind).toBe('done');
  expect(await stampsOf()).toEqual(['2026-03-01']);
});

test('a child who quits during the last review of a part is not given the next', async () => {
  expect((await stepAfter(app, await work(await begin(TODAY)), true)).kind).toBe('left');
});

test('when Pro has lapsed in the middle of a day, it goes on with free work', async () => {
  await app.outbox.post((tx) => saveStart(tx, app.learnerId, startOf(5)));
  app.isPro = true;
  const { chain, session } = await goOn(await begin(TODAY));
  expect(session.plan.source.grade).toBe(5);
  await createSessionSaver(
    app.outbox,
    chain,
    session,
  )(comeBack(session, { monotonicMs: 0, wallMs: Date.now() }));
  await launch();
  expect(await begin(TODAY)).toMatchObject({
    chain: { id: chain.id },
    session: { plan: { source: { grade: 7 } } },
  });
});

test('on a full disk a unit still runs to its end, and is stored once when there is room', async () => {
  disk.setFull(true);
  expect((await finish(PAIRS)).sessions).toHaveLength(3);
  disk.setFull(false);
  await app.outbox.post(async () => {});
  expect(
    disk.query('select verdict from rounds order by id').map(({ verdict }) => verdict),
  ).toEqual(['taught', 'open', 'passed']);
});

test('a start that is moved back teaches a unit again, and takes nothing away', async () => {
  await finish(PAIRS);
  await app.outbox.post((tx) => saveStart(tx, app.learnerId, startOf('five-pairs')));
  expect(await placeOf()).toMatchObject({ finished: ['five-pairs'], passed: [] });
  expect((await begin(TODAY)).session.plan.source).toEqual({ ...PAIRS, step: 'teach' });
});

test('a moved day takes its units and its stamp, and a moved check its starting point', async () => {
  const sibling = await app.addLearner('B');
  const chains = [await finish({ kind: 'placement' }, { how: 'wrong' }), await finish(TODAY)];
  const [place, untouched] = [await placeOf(), await placeOf(sibling)];
  expect(place).toMatchObject({ start: { known: [] }, passed: ['numbers-1-4', 'numbers-5-9'] });
  for (const { id } of chains) await app.outbox.post((tx) => moveChain(tx, id, sibling));
  expect([await placeOf(), await stampsOf()]).toEqual([untouched, []]);
  expect([await placeOf(sibling), await stampsOf(sibling)]).toEqual([place, ['2026-03-01']]);
});

test('Reset clears the course, the starting point and the stamps', async () => {
  const untouched = await courseHistory(app.records, app.learnerId);
  await app.outbox.post((tx) => saveStart(tx, app.learnerId, startOf('numbers-5-9')));
  await finish(TODAY);
  await app.outbox.post((tx) => deleteRecords(tx, [app.learnerId]));
  expect([await courseHistory(app.records, app.learnerId), await stampsOf()]).toEqual([
    untouched,
    [],
  ]);
});

describe('a printed paper', () => {
  const exam = { syllabus: 'zenshuren', grade: 9, discipline: 'abacus' };
  const wish = { kind: 'exam', ...exam, printout: 'printed' };
  const plans = planPrinted(exam, seededRandom(1));
  const waiting = () => waitingPapers(app.records, app.learnerId, exam);

  /** Takes the step's paper as far as `rule` does, and stores it. */
  async function sit({ chain, session: first }, rule) {
    const session = rule(comeBack(first, { monotonicMs: 0, wallMs: Date.now() }));
    await createSessionSaver(app.outbox, chain, first)(session);
    return stepAfter(app, { ...chain, sessions: [...chain.sessions.slice(0, -1), session] }, false);
  }
  function typedIn(session) {
    const typed = session.plan.items
      .slice(0, -1)
      .reduce(
        (paper, { task }, index) => withWork({ ...paper, index }, { typed: answerOf(task) }),
        session,
      );
    return endPaper(typed.pensDown ? typed : endPaper(typed, 'finished'), 'finished');
  }

  beforeEach(() => {
    const paper = {
      ...exam,
      id: 'printed',
      learnerId: app.learnerId,
      localDate: '2026-03-01',
      plans,
    };
    return app.outbox.post((tx) => savePrintedPaper(tx, paper));
  });

  test('waits through days and other practice, and is then recorded like any mock', async () => {
    onDay(4);
    expect((await sit(await begin(wish), (session) => session)).kind).toBe('left');
    await work(await begin(PAIRS));
    onDay(6);
    await launch();
    expect(await waiting()).toMatchObject([{ id: 'printed', isBegun: true }]);
    await sit(await begin(wish), typedIn);
    onDay(9);
    const { kind, chain } = await sit(await begin(wish), typedIn);
    expect([kind, ...chain.sessions.map(({ ending }) => ending)]).toEqual([
      'done',
      'timeUp',
      'finished',
    ]);
    expect(chain.sessions.map(({ plan }) => plan.items)).toEqual(plans.map(({ items }) => items));

    await app.outbox.post((tx) => closeChain(tx, chain.id, 'done'));
    expect(await loadCertificate(app.records, chain.id)).toMatchObject(exam);
    expect(await waiting()).toEqual([]);
    const retry = await begin({ kind: 'retry', sessionId: chain.sessions[1].id });
    expect(retry.session.plan.items).toMatchObject([
      { task: plans[1].items[14].task, input: { kind: 'beads' } },
    ]);
  });

  test('goes with a reset', async () => {
    expect(await waiting()).toMatchObject([{ isBegun: false }]);
    await app.outbox.post((tx) => deleteRecords(tx, [app.learnerId]));
    expect(await waiting()).toEqual([]);
  });
});
