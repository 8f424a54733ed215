import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { needsPro } from '@/core/planners/locks';
import { isComplete } from '@/core/session/score';
import { comeBack } from '@/core/session/timing';
import { now } from '@/platform/clock';
import { useIsPro } from '@/purchases';
import {
  closeChain,
  createSessionSaver,
  openChain,
  useOpenRecords,
  type OpenRecords,
} from '@/records';
import { sessionHref, sessionPath } from '@/ui/navigation/session-links';

import { loadRest } from './later/later-screen';

/** Ends the open session if it was left too long. Gives the way back to it, if it has more to show. */
async function settleOpenChain(
  open: OpenRecords,
  path: string,
  isPro: boolean,
): Promise<Href | undefined> {
  const { records, outbox } = open;
  const chain = await openChain(records);
  const last = chain?.sessions.at(-1);
  // A reload is already on the chain's own screen.
  if (!chain || !last || path === sessionPath(chain.wish)) return undefined;

  const session = comeBack(last, now());
  if (session.ending && !last.ending) await createSessionSaver(outbox, chain, last)(session);
  const hasMoreToShow = session.ending
    ? isComplete(session) || session.plan.retryOf !== undefined
    : isPro || !needsPro(session.plan.source);
  if (hasMoreToShow) return sessionHref(chain.wish, chain.id);
  if (!session.ending) return undefined;

  await outbox.post((tx) => closeChain(tx, chain.id, 'left'));
  if (session.plan.source.kind === 'unit') {
    const sessions = [...chain.sessions.slice(0, -1), { ...last, ...session }];
    const { settleChain } = await loadRest();
    await settleChain(open, { ...chain, sessions }, chain.localDate);
  }
  return undefined;
}

/** After a kill, the app opens on the session that was running, or on the result that went unseen. */
export function ResumeAtLaunch(): null {
  const open = useOpenRecords();
  const path = usePathname();
  const isPro = useIsPro();
  const settle = useEffectEvent(() => settleOpenChain(open, path, isPro));
  const goOn = useEffectEvent((href?: Href) => href && path === '/' && router.navigate(href));
  useEffect(() => {
    // Records that cannot be read are reported where they are opened.
    settle().then(goOn, () => undefined);
  }, []);
  return null;
}
