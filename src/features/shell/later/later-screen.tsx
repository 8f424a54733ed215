import type { ReactElement } from 'react';

import * as rest from './rest';

export type Rest = typeof rest;
export type Screens = Rest['screens'];

/** A phone has all its code at hand, and runs each module on first use. */
export async function loadRest(): Promise<Rest> {
  return rest;
}

/** A screen that Home does not wait for. */
export function laterScreen<Name extends keyof Screens>(name: Name): Screens[Name] {
  return rest.screens[name];
}

/** Stands beside Home, and prepares for the next tap. */
export function LookAhead(): ReactElement | undefined {
  return <rest.LookAhead />;
}
