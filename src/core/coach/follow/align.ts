import { sum } from '../../number/counts';
import { kindsOf, type Account, type SlipKind } from '../slips';
import { COST } from './costs';
import { interpretation, type Interpretation, type Spot } from './interpretations';
import type { Track } from './track';

/** How far a child has come through a method. */
export interface Progress {
  readonly key: string;
  /** Grows with every interpretation that takes no move. */
  readonly rank: number;
}

/** An interpretation, and where it leaves the child. With no `next` the work is over. */
export interface Lead<State> {
  readonly interpretation: Interpretation;
  readonly next?: State;
}

/** A way of working a task. From its start, some lead must end the work. */
export interface Method<State extends Progress> {
  readonly start: State;
  /** Right work should come first: each lead that is taken narrows the budget for the next. */
  leadsFrom(state: State, spot: Spot): Iterable<Lead<State>>;
}

export interface Alignment {
  /** The likeliest interpretations of the whole trace, in order. */
  readonly best: readonly Interpretation[];
  readonly cost: number;
  /** Every interpretation that was weighed, with the chance that it is what happened. */
  readonly chances: readonly { readonly interpretation: Interpretation; readonly chance: number }[];
}

interface Node<State> {
  readonly at: number;
  /** Undefined at the end. */
  readonly state?: State;
  readonly edges: Edge<State>[];
  /** The best way here, and the kinds of slip on it. */
  cost: number;
  via?: Edge<State>;
  habits: readonly SlipKind[];
  /** The summed odds of all ways here, and of all ways from here to the end. */
  oddsBefore: number;
  oddsAfter: number;
}

interface Edge<State> {
  readonly source: Node<State>;
  readonly target: Node<State>;
  readonly interpretation: Interpretation;
  readonly odds: number;
}

/** A way that costs this much more than one that has come as far is given up. */
const BEAM = 6.5;
const MOST_STATES_AT_MOMENT = 5;

/** Weighs the ways to share a trace's moves out among a method's steps. */
export function align<State extends Progress>(track: Track, method: Method<State>): Alignment {
  const { start, end, nodes } = search(track, method);
  const edges = nodes
    .sort((one, other) => one.at - other.at || (one.state?.rank ?? 0) - (other.state?.rank ?? 0))
    .flatMap((node) => node.edges);

  start.oddsBefore = end.oddsAfter = 1;
  for (const { source, target, odds } of edges) target.oddsBefore += source.oddsBefore * odds;
  const chances = edges.reverse().map(({ source, target, interpretation: idea, odds }) => {
    source.oddsAfter += odds * target.oddsAfter;
    return {
      interpretation: idea,
      chance: (source.oddsBefore * odds * target.oddsAfter) / end.oddsBefore,
    };
  });
  const best: Interpretation[] = [];
  for (let edge = end.via; edge; edge = edge.source.via) best.unshift(edge.interpretation);
  return { best: best.filter(({ entries }) => entries.length > 0), cost: end.cost, chances };
}

/** Cheapest first, so that right work runs ahead and sets the bar for every other way. */
function search<State extends Progress>(
  track: Track,
  method: Method<State>,
): Record<'start' | 'end', Node<State>> & { nodes: Node<State>[] } {
  const newNode = (at: number, state?: State): Node<State> => ({
    at,
    state,
    edges: [],
    cost: Infinity,
    habits: [],
    oddsBefore: 0,
    oddsAfter: 0,
  });
  const start = { ...newNode(0, method.start), cost: 0 };
  const end = newNode(track.last);
  const known = new Map<string, Node<State>>();
  const scouted = new Set<string>();
  const open = [start];
  const nodes: Node<State>[] = [];
  const countAt = track.moments.map(() => 0);
  /** The least cost of any way that has reached each moment, or passed it. */
  const least = track.moments.map((_, at) => (at === 0 ? 0 : Infinity));
  const limitAt = (moment: number): number => (least[moment] ?? 0) + BEAM;
  const pauseCosts = pauseCostsOf(track);

  function costsOf({ from, to, accounts }: Interpretation, habits: readonly SlipKind[]): number[] {
    const pause = to > from ? (pauseCosts[to] ?? 0) : 0;
    return accounts.map((account) => pause + costWith(habits, account));
  }

  function follow(source: Node<State>, { interpretation: idea, next }: Lead<State>): void {
    const { to, accounts } = idea;
    const costs = costsOf(idea, source.habits);
    const own = Math.min(...costs);
    const cost = source.cost + own;
    if (next ? cost > limitAt(to) : to < track.last) return;

    let target = next ? known.get(`${to} ${next.key}`) : end;
    if (!target) {
      target = newNode(to, next);
      known.set(`${to} ${next?.key}`, target);
      open.push(target);
    }
    const edge = {
      source,
      target,
      interpretation: idea,
      odds: sum(costs.map((each) => Math.exp(-each))),
    };
    source.edges.push(edge);
    if (cost >= target.cost) return;
    target.cost = cost;
    target.via = edge;
    target.habits = source.habits.concat(kindsOf(accounts[costs.indexOf(own)]?.slips ?? []));
    // A detour gets no work done, so it sets no bar for the ways that it leaps over.
    if (next !== source.state) scout(next, to, cost);
  }

  /** Runs a new best way on through right work, so that no slip is weighed far beyond its budget. */
  function scout(state: State | undefined, at: number, cost: number): void {
    if (cost > (least[at] ?? 0)) return;
    for (let moment = at; cost < (least[moment] ?? -Infinity); moment--) least[moment] = cost;
    const key = `${at} ${state?.key} ${cost}`;
    if (!state || scouted.has(key)) return;
    scouted.add(key);
    for (const { interpretation: idea, next } of method.leadsFrom(state, { at, budget: () => 0 })) {
      if (next && idea.verdict === 'right')
        scout(next, idea.to, cost + Math.min(...costsOf(idea, [])));
    }
  }

  scout(method.start, 0, 0);
  while (open.length > 0) {
    const node = open.reduce((cheapest, other) => (other.cost < cheapest.cost ? other : cheapest));
    open.splice(open.indexOf(node), 1);
    const { at, state, cost, habits } = node;
    const count = countAt[at] ?? 0;
    if (!state || cost > limitAt(at) || count === MOST_STATES_AT_MOMENT) continue;
    countAt[at] = count + 1;
    nodes.push(node);

    const spent = cost - (habits.length > 0 ? COST.habit : 0);
    for (const to of track.reached(at, 0n))
      follow(node, {
        interpretation: interpretation([at, to], [], 'right', COST.detour),
        next: state,
      });
    const spot = { at, budget: (to: number) => limitAt(to) - spent };
    for (const lead of method.leadsFrom(state, spot)) follow(node, lead);
  }
  return { start, end, nodes };
}

function costWith(habits: readonly SlipKind[], { slips, cost }: Account): number {
  const habit = slips.find(({ kind }) => kind && habits.includes(kind))?.kind;
  // Cheap skips would explain any answer that was only put down.
  if (!habit || habit === 'skipped') return cost;
  return cost - (habit === 'wrongRod' ? COST.wrongRodAgain : COST.habit);
}

/** Children pause to read the next number, so a step seldom ends just beside a longer pause. */
function pauseCostsOf({ moments }: Track): number[] {
  const pauses = moments
    .slice(1)
    .map(({ atMs }, at) => Math.max(1, atMs - (moments[at]?.atMs ?? 0)));
  return pauses.map((pause, at) => {
    const longest = Math.max(pause, ...pauses.slice(Math.max(1, at - 1), at + 2));
    return Math.min(COST.mostForNoPause, Math.log(longest / pause));
  });
}
