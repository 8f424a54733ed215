import type { Answer } from '@/core/session/answer';
import { newLearner, startRecords, type SessionState } from '@/records';
import { saveLearner } from '@/records/household';
import { createSessionLog } from '@/records/session-log';

import { disk } from './stand-ins/sqlite';

export function sampleAnswer(isCorrect: boolean): Answer {
  return {
    problem: { op: 'list', operands: [40, 5, -2] },
    reading: { value: isCorrect ? 43 : 34, unitRod: 0, leftOver: 0 },
    isCorrect,
    activeMs: 4000,
    trace: [{ atMs: 900, rod: 1, digit: 4 }],
  };
}

/** Launches the records without any screen, with short ways to fill them. */
export async function launchRecords(onDamage = () => {}) {
  disk.kill();
  const open = await startRecords(onDamage);
  const log = createSessionLog(open.outbox);
  const learnerId = open.household.learners[0].id;

  const sessionOf = (id: string, patch: Partial<SessionState> = {}): SessionState => ({
    id,
    learnerId,
    exercise: { kind: 'graded', grade: 10, mode: 'mitori', style: 'plain' },
    parentSessionId: null,
    startedAt: new Date().toISOString(),
    endedAt: null,
    activeMs: 4000,
    total: 10,
    passed: false,
    passesGrade: false,
    ...patch,
  });

  /** Ten answers, of which the first is wrong. */
  async function passSession(id: string, patch: Partial<SessionState> = {}) {
    const session = sessionOf(id, patch);
    for (let order = 0; order < 9; order++) {
      await log.saveAnswers(session, [answerAt(order, order > 0)]);
    }
    const end = { endedAt: new Date().toISOString(), passed: true, passesGrade: true };
    await log.saveAnswers({ ...session, ...end, ...patch }, [answerAt(9, true)]);
  }

  async function addLearner(name: string): Promise<string> {
    const learner = newLearner(name, 'rabbit');
    await open.outbox.post((tx) => saveLearner(tx, learner));
    return learner.id;
  }

  return { ...open, log, learnerId, sessionOf, passSession, addLearner };
}

export function answerAt(order: number, isCorrect: boolean) {
  return { order, answer: sampleAnswer(isCorrect), tallies: [] };
}
