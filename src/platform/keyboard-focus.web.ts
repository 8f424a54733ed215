// Keeps a keyboard's focus on the work, so that a session is only digits and Enter.

const FIELD = 'input:read-write';
const ROD = '[role=slider][tabindex="0"]';
const MAIN_ACTION = '[data-main=true]:enabled';
const TYPING_KEY = /^(\p{Nd}|[-.,]|Backspace|Process)$/u;

/** A screen that another covers is still in the page. */
const isShown = (element: Element): boolean => element.getClientRects().length > 0;

function find(selector: string): HTMLElement | undefined {
  const scope = document.querySelector('[aria-modal=true]') ?? document;
  return [...scope.querySelectorAll<HTMLElement>(selector)].find(isShown);
}

const findInput = (): HTMLElement | undefined => find(FIELD) ?? find(`${ROD}[data-testid=rod-0]`);

/** Undefined once the focused element has gone, been covered or been locked. */
function focused(): HTMLElement | undefined {
  const element = document.activeElement;
  const isUsable = element instanceof HTMLElement && element.tabIndex >= 0 && isShown(element);
  return isUsable ? element : undefined;
}

/** Works from a key press until the next touch or click. Returns the undoing. */
export function guideKeyboardFocus(): () => void {
  /** Where this put the focus. A place that the user chose is never taken away. */
  let placed: HTMLElement | undefined;

  function settle(): void {
    if (focused() && focused() !== placed) return;
    placed = findInput() ?? find(MAIN_ACTION);
    placed?.focus({ preventScroll: true });
  }
  const changes = new MutationObserver(settle);

  function sendToInput(event: KeyboardEvent): void {
    placed = findInput();
    placed?.focus();
    // A field takes the character by itself, but a rod hears only keys that were sent to it.
    if (placed?.matches(ROD)) placed.dispatchEvent(new KeyboardEvent('keydown', event));
  }

  function onKey(event: KeyboardEvent): void {
    const attributeFilter = ['tabindex', 'readonly', 'data-main', 'aria-hidden'];
    changes.observe(document.body, { subtree: true, childList: true, attributeFilter });
    const element = focused();
    if (event.key === 'Enter' && event.repeat) {
      // A held key would run on through every screen that follows.
      event.preventDefault();
      event.stopPropagation();
    } else if (event.key === 'Enter') {
      if (element?.matches(MAIN_ACTION)) placed = element;
      if (element && !element.matches(ROD)) return;
      event.preventDefault();
      find(MAIN_ACTION)?.click();
    } else if (TYPING_KEY.test(event.key)) {
      if (!element?.matches(`input, ${ROD}`)) sendToInput(event);
    } else if (/^Arrow(Left|Right)$/.test(event.key)) {
      settle();
    }
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  addEventListener('keydown', onKey, options);
  addEventListener('pointerdown', () => changes.disconnect(), options);
  return () => {
    listening.abort();
    changes.disconnect();
  };
}
