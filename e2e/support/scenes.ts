// Every screen in every state. screens.spec.ts measures each row, runs axe on it and double-taps its
// controls, so a new screen joins all three with one row, and another for its largest content.
import type { Page } from '@playwright/test';

import { unitOf, type UnitId } from '../../src/core/syllabus/course/units';
import { answerWrongly, doItem, inHand } from './course';
import type { Household } from './households';
import { enter, shown } from './play';
import { passGate } from './pro';
import { LABEL_BYTES, overwrite } from './records-file';
import { answerAll, type, type Step } from './steps';

export interface Scene {
  /** Loads a page that Home does not lead to. Such a scene comes last, and is not double-tapped. */
  load?: (page: Page) => Promise<unknown>;
  /** From Home, or from what was loaded. */
  steps: Step[];
  /** A handle that shows that the scene has come. */
  sign: string;
  /** Handles that must be seen without scrolling, on a screen that can scroll. */
  inView?: RegExp;
  /** Another row's screen with other content, so it is only measured. */
  isVariant?: boolean;
  /** Handles whose press changes the records so that the steps no longer lead here. */
  spoiledBy?: RegExp;
}

/** Scenes that share a page. A row whose steps go on from the last row's costs the least. */
export interface Tour {
  household: Household;
  /** The files of src/app that it shows. */
  routes: string[];
  scenes: Record<string, Scene>;
}

export const NO_SUCH_PAGE = 'nowhere';

const isVariant = true;
const HOME = { steps: [], sign: 'tile-abacus', inView: /^(today|tile-|grade-)/ };
const MISTAKE = [(page: Page) => enter(page, 1), 'check'];
const LONGEST_ANSWER = type('answer-input', '888888888888');

async function runOutOfTime(page: Page) {
  await shown(page, 'time-left').waitFor();
  await page.clock.fastForward('30:00');
}

const runUntil = (handle: string) => async (page: Page) => {
  while (!(await shown(page, handle).count())) await page.clock.runFor(1000);
};
const watchFlash = runUntil('answer-input');

/** Styles are remembered, so each session sets its own. */
function session(grade: number, mode: string, style = 'plain'): Step[] {
  const tile = mode.startsWith('mental') ? 'mental' : 'abacus';
  return [`grade-${grade} tile-${tile} mode-${mode} how style-${style} start`];
}

/** A problem, its review and its demonstration. */
function worked(name: string, steps: Step[], more = {}): Record<string, Scene> {
  return {
    [name]: { steps, sign: 'check', ...more },
    [`${name}, review`]: { steps: [...steps, ...MISTAKE], sign: 'next', ...more },
    [`${name}, Show me`]: { steps: [...steps, ...MISTAKE, 'show-me'], sign: 'play-pause', ...more },
  };
}

async function damageRecords(page: Page) {
  await overwrite(page, LABEL_BYTES, Array(100).fill(0));
  await page.goto('/');
}

const MENTAL = session(10, 'mental_mitori');
const PAPER = 'grade-10 tile-mental start-exam start-paper';
const ON_PAPER = 'grade-10 tile-abacus start-exam on-paper';
/** The browser's history goes back a moment after the screen has. */
const untilCover = (page: Page) => page.waitForURL(/\/exam/).then(() => page.waitForTimeout(300));
const PRINTED = [ON_PAPER, 'print-paper', passGate, 'print', untilCover];
const SIT_PRINTED = [...PRINTED, 'start-paper', runUntil('finish')];
const passHalfAnHour = (page: Page) => page.clock.fastForward('30:00');
const untilChosen = (page: Page) =>
  shown(page, 'syllabus-nissho').and(page.locator('[aria-checked=true]')).waitFor();
const nissho = (grade: number): Step[] => [
  `grade-${grade} tile-abacus start-exam syllabus-nissho`,
  untilChosen,
];
const LONGEST_FLASH = [
  'tile-flash flash-plus',
  ...Array(3).fill('digits-more'),
  ...Array(15).fill('terms-more'),
  'start',
  runUntil('flash-term'),
];

/** Scrolls back down the path to a unit, and opens it. */
function unit(id: UnitId): Step[] {
  const stone = `unit-${unitOf(id).number}`;
  const scroll = async (page: Page) => {
    const list = shown(page, 'path-scroller');
    while (!(await shown(page, stone).count()))
      await list.evaluate(
        (list) => new Promise((done) => setTimeout(done, 60, (list.scrollTop += 400))),
      );
  };
  return ['path', scroll, stone];
}

const watchUntil = (handle: string) => async (page: Page) => {
  while (!(await shown(page, handle).count())) await shown(page, 'next').dispatchEvent('click');
};

/** A slow child's day is soon over. */
async function finishDay(page: Page) {
  while ((await inHand(page)) !== 'today-done') {
    await page.clock.fastForward('02:50');
    await doItem(page);
  }
}

// prettier-ignore
export const TOURS: Record<string, Tour> = {
  'a beginner': {
    household: 'empty',
    routes: ['index', 'free-play', 'tutorial/index', 'tutorial/[step]', 'select', 'drills'],
    scenes: {
      'Home': HOME,
      'animals': { steps: ['pick-animal'], sign: 'animal-cat' },
      'Progress, empty': { steps: ['tile-progress'], sign: 'today-problems' },
      'Free Play': { steps: ['tile-free-play'], sign: 'readout' },
      'tutorial': { steps: ['tile-tutorial'], sign: 'step-1' },
      'tutorial step': { steps: ['tile-tutorial step-1'], sign: 'target', isVariant },
      'tutorial hint': { steps: ['tile-tutorial step-1 check'], sign: 'hint' },
      'tutorial Show me': { steps: ['tile-tutorial step-1 check show-me'], sign: 'my-turn' },
      'mode select': { steps: ['tile-abacus'], sign: 'start' },
      'drills': { steps: ['tile-abacus drills'], sign: 'drill-five' },
      'ways to work': { steps: ['tile-abacus how'], sign: 'style-guided' },
      'reading options': { steps: ['tile-abacus how style-read-aloud'], sign: 'pace-slow' },
    },
  },
  'a first day': {
    household: 'empty',
    routes: ['path', 'tables', 'today'],
    scenes: {
      'path': { steps: ['path'], sign: 'path-play', inView: /^(path-play|unit-1)$/ },
      'times tables': { steps: ['path tables'], sign: 'fact-map' },
      'first Today': { steps: ['today'], sign: 'beginner', spoiledBy: /^(beginner|placement)$/ },
      'placement': { steps: ['today placement'], sign: 'skip', isVariant },
      'end of the day': { steps: ['today beginner', finishDay], sign: 'today-done', isVariant },
    },
  },
  'the course': {
    household: 'placed',
    routes: ['unit', 'lesson/[op]'],
    scenes: {
      'path, at a gate': { steps: ['path'], sign: 'path-play', isVariant },
      'example': { steps: ['tile-tutorial lesson-mul'], sign: 'watch-again' },
      'guided sum': { steps: [...unit('five-add-4'), doItem], sign: 'check' },
      'two pairs': { steps: [...unit('combined-mixed'), watchUntil('picture-pairs')], sign: 'picture-pairs', isVariant },
      'pair, corrected': { steps: [...unit('ten-pairs'), doItem, doItem, answerWrongly], sign: 'next', isVariant },
      'beads to read': { steps: [...unit('numbers-100-999'), doItem, 'next'], sign: 'pointing-hand', isVariant },
      'quotient digit': { steps: [...unit('one-rod-left'), watchUntil('picture-placing')], sign: 'picture-placing', isVariant },
    },
  },
  'sessions': {
    household: 'empty',
    routes: ['session'],
    scenes: {
      ...worked('beads', session(10, 'mitori')),
      'stop now?': { steps: [...MENTAL, 'quit'], sign: 'quit-confirm' },
      'keypad': { steps: MENTAL, sign: 'check' },
      'too many digits': { steps: [...MENTAL, LONGEST_ANSWER, 'key-8'], sign: 'check', isVariant },
      'keypad, review': { steps: [...MENTAL, LONGEST_ANSWER, 'key-8 check'], sign: 'next' },
      ...worked('ten one-digit terms', session(8, 'mental_mitori'), { isVariant }),
      'guided': { steps: session(10, 'mitori', 'guided'), sign: 'advice' },
      'faint beads': { steps: session(10, 'mental_mitori', 'faint'), sign: 'abacus' },
      'result': { steps: [...session(10, 'mental_mul'), answerAll(10)], sign: 'pass-mark' },
    },
  },
  'flash and examinations': {
    household: 'empty',
    routes: ['flash-plus', 'exam'],
    scenes: {
      'more flash': { steps: ['tile-flash flash-plus'], sign: 'dan-1' },
      'flash': { steps: ['grade-8 tile-flash start'], sign: 'flash-stage' },
      'flash, review': { steps: ['grade-8 tile-flash start', watchFlash, ...MISTAKE], sign: 'replay' },
      'paper cover': { steps: ['grade-10 tile-abacus start-exam'], sign: 'start-paper' },
      'paper': { steps: ['grade-10 tile-abacus start-exam start-paper'], sign: 'time-left' },
      'hand it in?': { steps: [PAPER, ...Array(20).fill('skip')], sign: 'hand-in' },
      'marks': { steps: [PAPER, runOutOfTime], sign: 'score' },
    },
  },
  'the top papers': {
    household: 'full',
    routes: [],
    scenes: {
      'cover': { steps: nissho(1), sign: 'practise-div', isVariant },
      'longest list': { steps: [...nissho(1), 'start-paper'], sign: 'term', isVariant },
      'its keys': { steps: [...nissho(1), 'start-paper keys', LONGEST_ANSWER], sign: 'key-minus' },
      'strip': { steps: [...nissho(1), 'start-paper unfold-strip'], sign: 'fold-strip' },
      'decimals': { steps: [...nissho(1), 'start-paper unfold-strip strip-31'], sign: 'rounding', isVariant },
      'marks': { steps: [...nissho(1), 'start-paper unfold-strip strip-31', runOutOfTime], sign: 'total-score', isVariant },
    },
  },
  'on paper': {
    household: 'empty',
    routes: ['print-paper'],
    scenes: {
      'projected marks': { steps: ['grade-10 tile-mental start-exam practise-mental_mitori', answerAll(10)], sign: 'projection', isVariant },
      'cover': { steps: [ON_PAPER], sign: 'print-paper', isVariant },
      'printing': { steps: [ON_PAPER, 'print-paper', passGate], sign: 'print' },
      'waiting': { steps: PRINTED, sign: 'waiting-paper', isVariant },
      'clock': { steps: SIT_PRINTED, sign: 'time-left', isVariant },
      'answers': { steps: [...SIT_PRINTED, passHalfAnHour], sign: 'pens-down' },
    },
  },
  'the longest problems': {
    household: 'full',
    routes: [],
    scenes: {
      'mode select': { steps: ['grade-1 tile-abacus'], sign: 'start', isVariant },
      ...worked('list', session(1, 'mitori'), { isVariant }),
      ...worked('guided division', session(1, 'div', 'guided'), { isVariant }),
      ...worked('my own soroban', session(1, 'mitori', 'own-soroban'), { isVariant }),
      ...worked('faint beads', session(1, 'mental_mitori', 'faint'), { isVariant }),
      'paper': { steps: ['grade-1 tile-abacus start-exam start-paper'], sign: 'time-left', isVariant },
      'flash': { steps: LONGEST_FLASH, sign: 'flash-stage', isVariant },
      'flash, review': { steps: [...LONGEST_FLASH, watchFlash, ...MISTAKE], sign: 'replay', isVariant },
    },
  },
  'a parent': {
    household: 'empty',
    routes: ['settings', 'about', 'worksheets', 'pro'],
    scenes: {
      'Settings': { steps: ['settings'], sign: 'vibration' },
      'about': { steps: ['settings about'], sign: 'back' },
      'worksheets': { steps: ['settings worksheets', passGate], sign: 'print' },
      'gate': { steps: ['grade-1'], sign: 'gate-words' },
      'Pro': { steps: ['grade-1', passGate], sign: 'plan-yearly', spoiledBy: /^buy$/ },
      'Pro, bought': { steps: ['grade-1', passGate, 'buy'], sign: 'pro-done', spoiledBy: /./ },
      'no such page': { load: (page) => page.goto(NO_SUCH_PAGE), steps: [], sign: 'home' },
      'damaged records': { load: damageRecords, steps: [], sign: 'salvage' },
    },
  },
  'a large family': {
    household: 'full',
    routes: ['progress/index', 'progress/[session]', 'move-session', 'certificate', 'learners', 'reset', 'starting-point'],
    scenes: {
      'Home': HOME,
      'Progress': { steps: ['tile-progress'], sign: 'readiness' },
      'the week’s mistake': { steps: ['tile-progress to-work-on'], sign: 'next', isVariant },
      'past session': { steps: ['tile-progress recent-session'], sign: 'score' },
      'past mistake': { steps: ['tile-progress recent-session line-wrong'], sign: 'next', isVariant },
      'move it?': { steps: ['tile-progress recent-session move-to-2', passGate], sign: 'confirm', spoiledBy: /^confirm$/ },
      'certificate': { steps: ['tile-progress certificate', passGate], sign: 'print' },
      'Settings': { steps: ['settings'], sign: 'vibration', isVariant },
      'learners': { steps: ['settings learners', passGate], sign: 'add-learner' },
      'learner': { steps: ['settings learners', passGate, 'edit-learner-1'], sign: 'learner-name' },
      'starting point': { steps: ['settings starting-point', passGate], sign: 'start-unit-1' },
      'reset': { steps: ['settings reset-records', passGate], sign: 'reset-all' },
      'reset?': { steps: ['settings reset-records', passGate, 'reset-1'], sign: 'confirm-word' },
      'passed paper': { steps: [PAPER, answerAll(20)], sign: 'certificate', isVariant },
    },
  },
};
