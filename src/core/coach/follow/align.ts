import { sum } from '../../number/counts';
import { kindsOf, type Account, type SlipKind } from '../slips';
import { COST } from './costs';
import { reading, type Reading, type Spot } from './readings';
import type { Track } from './track';

/** How far a child has come through a method. */
export interface Progress {
  readonly key: string;
  /** Grows with every reading that takes no move. */
  readonly rank: number;
}

/** A reading, and where it leaves the child. With no `next` the work is over. */
export interface Lead<State> {
  readonly reading: Reading;
  readonly next?: State;
}

/** A way of working a task. From every state, some lead must end the work. */
export interface Method<State extends Progress> {
  readonly start: State;
  leadsFrom(state: State, spot: Spot): Lead<State>[];
}

export interface Alignment {
  /** The likeliest readings of the whole trace, in order. */
  readonly best: readonly Reading[];
  readonly cost: number;
  /** Every reading that was weighed, with the chance that it is what happened. */
  readonly chances: readonly { readonly reading: Reading; readonly chance: number }[];
}

interface Node {
  cost: number;
  via?: Edge;
  /** The kinds of slip on the best way here. */
  habits: readonly SlipKind[];
  /** The summed odds of all ways here, and of all ways from here to the end. */
  oddsBefore: number;
  oddsAfter: number;
}

interface Edge {
  readonly source: Node;
  readonly target: Node;
  readonly reading: Reading;
  readonly odds: number;
}

/** A way that costs this much more than one that has come as far is given up. */
const BEAM = 9;
const MOST_STATES_AT_MOMENT = 8;

/** Weighs the ways to share a trace's moves out among a method's steps. */
export function align<State extends Progress>(track: Track, method: Method<State>): Alignment {
  const newNode = (): Node => ({ cost: Infinity, habits: [], oddsBefore: 0, oddsAfter: 0 });
  const end = { ...newNode(), oddsAfter: 1 };
  const waiting = track.moments.map(() => new Map<string, { state: State; node: Node }>());
  /** The least cost of any way that has reached each moment, or passed it. */
  const least = track.moments.map(() => Infinity);
  const pauseCosts = pauseCostsOf(track);
  const edges: Edge[] = [];

  function nodeAt(moment: number, state: State): Node {
    const known = waiting[moment]?.get(state.key) ?? { state, node: newNode() };
    waiting[moment]?.set(state.key, known);
    return known.node;
  }

  function follow(source: Node, { reading: read, next }: Lead<State>): void {
    const { from, to, accounts } = read;
    const pause = to > from ? (pauseCosts[to] ?? 0) : 0;
    const costs = accounts.map((account) => pause + costWith(source.habits, account));
    const own = Math.min(...costs);
    const cost = source.cost + own;
    if (next ? cost > (least[to] ?? 0) + BEAM : to !== track.last) return;

    const target = next ? nodeAt(to, next) : end;
    const edge = { source, target, reading: read, odds: sum(costs.map((each) => Math.exp(-each))) };
    edges.push(edge);
    target.oddsBefore += source.oddsBefore * edge.odds;
    if (cost >= target.cost) return;
    const kinds = kindsOf(accounts[costs.indexOf(own)]?.slips ?? []);
    Object.assign(target, { cost, via: edge, habits: [...source.habits, ...kinds] });
    for (let moment = to; cost < (least[moment] ?? 0); moment--) least[moment] = cost;
  }

  Object.assign(nodeAt(0, method.start), { cost: 0, oddsBefore: 1 });
  least[0] = 0;
  waiting.forEach((here, at) => {
    while (here.size > 0) {
      const all = [...here.values()];
      const { state, node } = all.reduce((a, b) => (b.state.rank < a.state.rank ? b : a));
      here.delete(state.key);
      const better = all.filter((other) => other.node.cost < node.cost).length;
      if (node.cost > (least[at] ?? 0) + BEAM || better >= MOST_STATES_AT_MOMENT) continue;

      const relief = node.habits.length > 0 ? COST.habit : 0;
      const budget = (to: number): number => (least[to] ?? 0) + BEAM + relief - node.cost;
      for (const to of track.reached(at, 0n))
        follow(node, { reading: reading([at, to], [], 'right', COST.detour), next: state });
      for (const lead of method.leadsFrom(state, { at, budget })) follow(node, lead);
    }
  });

  const chances = edges.reverse().map(({ source, target, reading: read, odds }) => {
    source.oddsAfter += odds * target.oddsAfter;
    return {
      reading: read,
      chance: (source.oddsBefore * odds * target.oddsAfter) / end.oddsBefore,
    };
  });
  const best: Reading[] = [];
  for (let edge = end.via; edge; edge = edge.source.via) best.unshift(edge.reading);
  return { best: best.filter(({ entries }) => entries.length > 0), cost: end.cost, chances };
}

function costWith(habits: readonly SlipKind[], { slips, cost }: Account): number {
  return slips.some(({ kind }) => kind && habits.includes(kind)) ? cost - COST.habit : cost;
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
