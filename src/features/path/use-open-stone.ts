import type { Href } from 'expo-router';

import type { Stone } from '@/core/planners/course/stones';
import { useChangeLearner } from '@/records';
import { sessionHref } from '@/ui/navigation/session-links';

/** A unit is played, and a gate leads to its grade's subjects. */
export function useOpenStone(go: (href: Href) => void): (stone: Stone) => void {
  const changeLearner = useChangeLearner();
  return (stone) => {
    if (stone.kind === 'unit') return go(sessionHref({ kind: 'unit', unit: stone.unit.id }));
    changeLearner({ grade: stone.grade });
    go({ pathname: '/select', params: { discipline: 'abacus' } });
  };
}
