// Seven simulated learners press Today for a year each. Jest's sandbox makes the coach ten times
// slower, so these run on Node's own test runner: npm run test:years. SEED=2 takes another path.
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { HABIT_IDEAS, ideasOf, PUPILS, type Traits } from '../bench/support/course/pupil';
import { School, type Played } from '../bench/support/course/school';
import { evidenceOf } from '../src/core/coach/evidence';
import { MINUTE_MS } from '../src/core/number/days';
import { spentMs } from '../src/core/planners/course/pace';
import { needsPro } from '../src/core/planners/locks';
import { isPassed, problemsIn } from '../src/core/session/score';
import { isGatePassed } from '../src/core/syllabus/course/gates';
import { PATH_UNITS } from '../src/core/syllabus/course/path';

const SEED = Number(process.env.SEED ?? 1);
const YEAR = 365;
const WITHOUT_PRO: Traits = PUPILS['away for a month'];

const hasHabit = ({ item }) => ideasOf(item).some((idea) => HABIT_IDEAS.includes(idea));
const isMiss = ({ round }: Played) => ['missed', 'unseen'].includes(round?.verdict);
const isHeadway = (played: Played) =>
  played.round?.step === 'alone' && ['passed', 'learnt'].includes(played.round.verdict);

for (const [name, traits] of Object.entries<Traits>(PUPILS)) {
  describe(`a year of Today: ${name}`, () => {
    const school = new School(traits, SEED, traits !== WITHOUT_PRO);
    let days: Played[][];
    before(() => void (days = school.attend(YEAR)));

    test('no problem done alone needs an idea that has not been shown', () => {
      const shown = new Set<string>();
      for (const item of days.flat().flatMap(({ plan }) => plan.items)) {
        const untaught = ideasOf(item).filter((idea) => !shown.has(idea));
        if (item.help === 'alone')
          assert.deepEqual(untaught, [], JSON.stringify({ untaught, item }));
        untaught.forEach((idea) => shown.add(idea));
      }
    });

    test('a missed trial is never followed by another without help between', () => {
      const lastOf = new Map<string, Played>();
      for (const played of days.flat().filter(({ round }) => round)) {
        const last = lastOf.get(played.round.unit);
        assert.ok(!(last && isMiss(last) && played.round.step === 'alone'), `day ${played.day}`);
        lastOf.set(played.round.unit, played);
      }
    });

    test('nine days in ten take 7 to 13 minutes', () => {
      const usual = days.filter((day) => Math.abs(spentMs(day) / MINUTE_MS - 10) <= 3);
      assert.ok(usual.length >= 0.9 * days.length, `${usual.length} of ${days.length}`);
    });

    if (traits.accuracy === 0) {
      test('nothing counts as learnt', () => assert.deepEqual(school.history.learnt, []));
      return;
    }

    test('there is no dead end: every unit is passed, with a pass at least every three weeks until then', () => {
      const { passed, passes } = school.history;
      // The last units wait for their grade, which may only just have come.
      const hardest = Math.min(
        ...passes.map(({ grade }) => grade).filter((grade) => isGatePassed(grade, passes)),
      );
      assert.deepEqual(
        PATH_UNITS.filter(
          ({ id, grade }) => grade >= Math.min(6, hardest) && !passed.includes(id),
        ).map(({ id }) => id),
        [],
      );
      assert.ok(isGatePassed(7, passes));
      const lastUnit = days.findLastIndex((day) =>
        day.some((played) => isHeadway(played) && played.round.unit === 'correcting-a-guess'),
      );
      const headway = days
        .slice(0, lastUnit + 1)
        .flatMap((day, at) =>
          day.some((played) => isHeadway(played) || isPassed(played)) ? at : [],
        );
      headway.forEach((at, nth) =>
        assert.ok(at - (headway[nth - 1] ?? 0) < 21, `day ${days[at][0].day}`),
      );
    });

    if (traits === PUPILS.quick) {
      test('grade 10 lists are passed within 30 days, and in the end grade 1 in every mode', () => {
        assert.ok(
          days.flat().find((played) => isPassed(played) && played.plan.source.mode === 'mitori')
            .day <= 30,
        );
        assert.equal(school.history.passes.filter(({ grade }) => grade === 1).length, 7);
      });
    }

    if (traits.habit) {
      test('a habit is worked on by the day after it is seen twice, and until it is gone', () => {
        const { fromDay } = traits.habit;
        const fortnight = days
          .slice(fromDay - 1, fromDay + 13)
          .map((day) => day.flatMap(problemsIn));
        const lostCarries = fortnight.flatMap((problems, at) =>
          problems
            .flatMap(({ item, attempt }) => evidenceOf(item, attempt))
            .filter(({ skill, slipKind }) => slipKind === 'carryMissed' && /^ten\+[89]/.test(skill))
            .map(({ skill }) => ({ skill, at })),
        );
        const { at } = lostCarries.find(
          (slip) => lostCarries.find(({ skill }) => skill === slip.skill) !== slip,
        );
        assert.ok(
          fortnight[at + 1].some((problem) => problem.item.help === 'guided' && hasHabit(problem)),
        );
        assert.ok(school.pupil.lastHabitDay < fromDay + 30);
      });
    }

    if (traits.setsTotalsFor) {
      test('right totals pass no sum, until the child has been asked to show the moves', () => {
        const sessions = days.flat();
        const pass = sessions.findIndex(
          (played) => played.round?.unit === 'one-beads' && isHeadway(played),
        );
        const asked = sessions
          .slice(0, pass)
          .flatMap(({ plan }) => plan.items.filter(({ isToShow }) => isToShow));
        assert.ok(asked.length >= traits.setsTotalsFor);
      });
    }

    if (traits.away) {
      test('the month away brings no backlog: the week after has short reviews and new work', () => {
        const week = days.filter(([{ day }]) => day > traits.away[1]).slice(0, 7);
        for (const day of week) {
          const minutesOn = (part) =>
            spentMs(day.filter(({ plan }) => plan.dayPart === part)) / MINUTE_MS;
          assert.ok(minutesOn('review') > 0 && minutesOn('review') < 5, `day ${day[0].day}`);
          assert.ok(minutesOn('new') > 3 && spentMs(day) < 13 * MINUTE_MS, `day ${day[0].day}`);
        }
      });
    }

    if (traits === WITHOUT_PRO) {
      test('without Pro nothing is locked, and the free practice keeps its variety', () => {
        assert.ok(!days.flat().some(({ plan }) => needsPro(plan.source)));
        const modes = new Set(
          days
            .slice(-14)
            .flat()
            .map(({ plan }) => plan.source.mode),
        );
        for (const mode of ['mitori', 'mul', 'div', 'mental_mitori', 'flash'])
          assert.ok(modes.has(mode), mode);
      });
    }
  });
}
