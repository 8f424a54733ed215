import * as z from 'zod/mini';

import { draftSchema, NO_DRAFT, type Draft } from '@/core/session/session';
import { leavePartingNote, partingNote } from '@/platform/parting-note';

import type { sessions } from './schema';
import { readJson } from './stored-json';

const noteSchema = z.object({ sessionId: z.string(), draft: draftSchema });

/** A page that is closing may not live to finish a write, so its last draft is also left as a note. */
export function leaveDraft(sessionId: string, draft: Draft): void {
  leavePartingNote(JSON.stringify({ sessionId, draft }));
}

/** A session whose draft cannot be read keeps its attempts, and ends there. */
export function readDraft({ id, draft, ending, activeMs }: typeof sessions.$inferSelect): Draft {
  const stored = ending ? undefined : readJson(draftSchema, draft);
  if (!stored) {
    const stopwatch = { ...NO_DRAFT.stopwatch, activeMs };
    return { ...NO_DRAFT, stopwatch, ending: ending ?? 'quit' };
  }
  const note = readJson(noteSchema, partingNote());
  const isLater = note?.sessionId === id && note.draft.stopwatch.paperMs > stored.stopwatch.paperMs;
  return isLater ? note.draft : stored;
}
