import { useState, type ReactElement } from 'react';

import { seededRandom } from '@/core/number/random';
import { takeStock } from '@/core/planners/course/take-stock';
import { planNext } from '@/core/planners/plan-next';
import { answer, moveBeads } from '@/core/session/answering';
import { restore, type Session } from '@/core/session/session';
import { localDateOf } from '@/platform/local-day';
import { useLearner, useOpenRecords, type Records } from '@/records';

import { snapshotAtHand } from '../chain/read-ahead';
import { SessionRunner } from './session-runner';

type Sample = 'problem' | 'mistake' | 'today' | 'guided';

const GRADED = { kind: 'graded', grade: 10, mode: 'mitori' } as const;
const ignore = async (): Promise<void> => undefined;

function sessionOf(sample: Sample, records: Records, learnerId: string): Session | undefined {
  const history = sample === 'today' ? snapshotAtHand(records, learnerId)?.history : undefined;
  const course = history?.start && takeStock(history, localDateOf(Date.now()), false);
  const graded = { ...GRADED, style: sample === 'guided' ? sample : 'plain' } as const;
  const plan = planNext(course ? { kind: 'today' } : graded, [], { course }, seededRandom(0));
  if (!plan) return undefined;
  return sample === 'mistake' ? answer(moveBeads(restore(plan), { value: '1' })) : restore(plan);
}

/** A session to rehearse with. Nothing of it is stored. */
export function SampleSession({ of }: { of: Sample }): ReactElement | undefined {
  const { records } = useOpenRecords();
  const { id } = useLearner();
  const [session] = useState(() => sessionOf(of, records, id));
  return session && <SessionRunner session={session} save={ignore} onEnd={ignore} />;
}
