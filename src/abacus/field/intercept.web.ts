type Intercept = <Type extends keyof DocumentEventMap>(
  type: Type,
  listener?: (event: DocumentEventMap[Type]) => void,
) => void;

/** What else a browser fires at a bead as it is moved. */
const UNWANTED = [
  'pointerover',
  'pointerout',
  'gotpointercapture',
  'touchmove',
  'touchend',
  'transitionrun',
  'transitionstart',
  'transitionend',
  'transitioncancel',
] as const;

/**
 * Keeps the field's touches to itself until `signal` aborts, and returns the way to listen to them.
 * They are caught above React's root, whose look at each event costs more than moving the bead.
 */
export function interceptorFor(field: HTMLElement, signal: AbortSignal): Intercept {
  const intercept: Intercept = (type, listener) =>
    document.addEventListener(
      type,
      (event) => {
        if (!field.contains(event.target as Node)) return;
        event.stopPropagation();
        listener?.(event);
      },
      { signal, capture: true, passive: true },
    );
  UNWANTED.forEach((type) => intercept(type));

  // No long-press menu, click or focus change. Nor does a flick start an unseen fling, which in
  // Chromium would swallow the next tap on a button. On the document, this would delay scrolling.
  field.addEventListener(
    'touchstart',
    (event) => {
      event.stopPropagation();
      if (event.cancelable) event.preventDefault();
    },
    { signal },
  );
  return intercept;
}
