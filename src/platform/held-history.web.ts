import { router } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

let hasHomeBehind = false;

/** From a page's first entry, Back leaves the site and no script is asked. */
function putHomeBehind(): void {
  if (hasHomeBehind || router.canGoBack()) return;
  hasHomeBehind = true;
  const [state, url] = [history.state, location.href];
  history.replaceState(null, '', '/');
  history.pushState(state, '', url);
}

/** The browser's Back cannot be refused, so it is kept from the router and undone. */
export function useHeldHistory(isHeld: boolean, onBack: () => void): void {
  const path = `/${useRoute().name}`;
  const reportBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isHeld) return;
    putHomeBehind();
    function hold(event: PopStateEvent): void {
      event.stopImmediatePropagation();
      if (location.pathname === path) return;
      history.forward();
      reportBack();
    }
    window.addEventListener('popstate', hold, true);
    return () => window.removeEventListener('popstate', hold, true);
  }, [isHeld, path]);
}
