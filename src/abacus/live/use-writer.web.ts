import { useLayoutEffect, useRef, type RefObject } from 'react';
import { shallow } from 'zustand/shallow';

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
    return store.subscribe(() => {
      const next = select(store.getState());
      if (!shallow(next, shown)) write(element, (shown = next));
    });
  }, [store, select, write]);
  return ref;
}
