import type { Hold } from './held-history';

let held: Hold | undefined;
let hasHomeBehind = false;

// The browser's Back cannot be refused, so it is kept from the router and undone. The entry point
// loads this first, since a window calls its listeners in the order that they were added.
window.addEventListener('popstate', (event) => {
  if (!held) return;
  event.stopImmediatePropagation();
  if (location.pathname === held.path) return;
  history.forward();
  held.onBack();
});

/** From a page's first entry, Back leaves the site and no script is asked. */
function putHomeBehind(): void {
  const [state, url] = [history.state, location.href];
  history.replaceState(null, '', '/');
  history.pushState(state, '', url);
  hasHomeBehind = true;
}

export function holdHistory(hold: Hold): () => void {
  if (!hold.hasScreenBehind && !hasHomeBehind) putHomeBehind();
  held = hold;
  return () => (held = undefined);
}
