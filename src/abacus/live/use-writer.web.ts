import { useLayoutEffect, useRef, type RefObject } from 'react';
import { shallow } from 'zustand/shallow';

import { afterBeads } from './beads-first.web';
import type { LiveProps } from './live';

/** Writes what is selected to the element that is given the returned ref, whenever it changes. */
export function useWriter<Element, State, Shown>(
  { store, select }: LiveProps<State, Shown>,
  write: (element: HTMLElement, shown: Shown) => void,
): RefObject<Element | null> {
  const ref = useRef<Element>(null);
  useLayoutEffect(() => {
    const element = ref.current as HTMLElement;
    let shown = select(store.getState());
    write(element, shown);
    let isCurrent = true;

    function update(): void {
      const next = isCurrent ? select(store.getState()) : shown;
      if (!shallow(next, shown)) write(element, (shown = next));
    }

    const unsubscribe = store.subscribe(() => afterBeads(update));
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [store, select, write]);
  return ref;
}
