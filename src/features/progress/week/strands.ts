import { sum } from '@/core/number/counts';
import type { Source } from '@/core/session/source';
import type { TFunction } from '@/i18n';
import { sourceName } from '@/i18n/source-names';
import type { WeekOfWork } from '@/records';

/** Work that can be compared from week to week: the same problems, done alone in the same way. */
export interface Strand {
  readonly source: Source;
  /** As they are stored. A unit's own problems and its reviews are one strand. */
  readonly sources: readonly Source[];
  /** How many weeks ago each week with any of it was. */
  readonly weeks: readonly number[];
  readonly answered: number;
  readonly correct: number;
}

/** Undefined for work that was helped, or eased. */
function likenessOf(source: Source): Source | undefined {
  if (source.kind === 'unit')
    return ['alone', 'review'].includes(source.step) ? { ...source, step: 'alone' } : undefined;
  return source.kind === 'graded' && source.style === 'guided' ? undefined : source;
}

/** The most practised first. */
export function strandsOf(work: readonly WeekOfWork[]): Strand[] {
  const groups = new Map<string, { source: Source; rows: WeekOfWork[] }>();
  for (const row of work) {
    const source = likenessOf(row.source);
    const key = JSON.stringify(source);
    if (source) groups.set(key, { source, rows: [...(groups.get(key)?.rows ?? []), row] });
  }
  return [...groups.values()]
    .map(({ source, rows }) => ({
      source,
      sources: rows.map((row) => row.source),
      weeks: [...new Set(rows.map(({ weeksAgo }) => weeksAgo))],
      answered: sum(rows.map(({ answered }) => answered)),
      correct: sum(rows.map(({ correct }) => correct)),
    }))
    .sort((one, other) => other.answered - one.answered);
}

/** A source's name, with whatever tells it from others of that name. */
export function strandName(t: TFunction, source: Source): string {
  return [
    sourceName(t, source),
    source.kind === 'graded' && source.style !== 'plain' && t(`common.style.${source.style}`),
    source.kind === 'paper' && source.mode && t('common.exam'),
    source.kind === 'free-flash' &&
      t('flash.plus.setting', { ...source, seconds: source.intervalMs / 1000 }),
  ]
    .filter(Boolean)
    .join(' · ');
}
