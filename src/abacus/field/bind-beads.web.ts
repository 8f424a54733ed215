import { beadTop, isCounted } from '../geometry';
import { afterBeads, reserveFrame } from '../live/beads-first.web';
import { beadOpacity, type BeadFieldProps } from './bead-field-props';
import { interceptorFor } from './intercept.web';
import { applyTouch, restingBoard, viewOf, type RodView, type TouchPhase } from './touches';

/** As a share of the travel. A whole glide covers more than this in one frame. */
const SHORTEST_GLIDE = 0.25;

const KEY_STEPS: Readonly<Record<string, number>> = {
  ArrowUp: 1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
  Home: -9,
  End: 9,
};

/** Ties the field's elements to pointers, keys and the controller. Returns the undoing. */
export function bindBeads(
  field: HTMLElement,
  { controller, geometry, locked, fade }: BeadFieldProps,
): () => void {
  const rods = [...field.querySelectorAll<HTMLElement>('[role=slider]')].reverse();
  const beads = rods.map((rod) => [...rod.querySelectorAll('i')]);
  const drawn: RodView[] = [];
  let board = restingBoard(controller.rods());
  let origin = { left: 0, top: 0 };

  function showDigit({ rod, digit }: RodView): void {
    rods[rod]?.setAttribute('aria-valuenow', String(digit));
    afterBeads(() =>
      beads[rod]?.forEach(({ classList }, bead) =>
        classList.toggle('counted', isCounted(digit, bead)),
      ),
    );
  }

  /** Writes only what changed, as every write costs a style pass. */
  function draw(view: RodView): void {
    const before = drawn[view.rod];
    drawn[view.rod] = view;
    const opacity = beadOpacity(fade, view.isHeld);
    const isFading = !before || opacity !== beadOpacity(fade, before.isHeld);
    beads[view.rod]?.forEach(({ style }, bead) => {
      const [from, to = 0] = [before?.positions[bead], view.positions[bead]];
      if (isFading) style.opacity = String(opacity);
      if (to === from) return;
      // Under a finger a bead follows at once; on its own it glides, unless it is all but there.
      const glides = !view.isHeld && Math.abs(to - (from ?? to)) > SHORTEST_GLIDE;
      style.transitionProperty = glides ? '' : 'none';
      const shift = beadTop(geometry, bead, to) - beadTop(geometry, bead, 0);
      style.transform = shift ? `translateY(${shift}px)` : '';
    });
    if (view.digit !== before?.digit) showDigit(view);
  }

  function rest(): void {
    board = restingBoard(controller.rods());
    rods.forEach((_, rod) => draw(viewOf(board, rod)));
  }

  function onPointer(phase: TouchPhase, event: PointerEvent): void {
    if (phase === 'down') {
      if (event.button !== 0) return;
      origin = field.getBoundingClientRect();
      if (event.pointerType === 'mouse') field.setPointerCapture(event.pointerId);
    }
    const touch = {
      id: event.pointerId,
      x: event.clientX - origin.left,
      y: event.clientY - origin.top,
    };
    const view = applyTouch(board, geometry, phase, touch);
    if (!view) return;
    const grip = board.grips.at(-1);
    if (phase === 'down' && grip) beads[grip.rod]?.[grip.bead]?.classList.toggle('touched', true);
    const commits = view.digit !== drawn[view.rod]?.digit;
    if (commits) reserveFrame();
    draw(view);
    if (commits) controller.commit(view.rod, view.digit);
  }

  function onKey(event: KeyboardEvent): void {
    const rod = rods.indexOf(event.target as HTMLElement);
    const step = KEY_STEPS[event.key];
    const digit = step ? viewOf(board, rod).digit + step : Number.parseInt(event.key);
    if (event.key === 'ArrowLeft') rods[rod + 1]?.focus();
    if (event.key === 'ArrowRight') rods[rod - 1]?.focus();
    if (Number.isNaN(digit) || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    controller.commit(rod, Math.min(9, Math.max(0, digit)));
    rest();
  }

  const listening = new AbortController();
  const options = { signal: listening.signal };
  if (!locked) {
    const intercept = interceptorFor(field, listening.signal);
    for (const phase of ['down', 'move', 'up', 'cancel'] as const) {
      intercept(`pointer${phase}`, (event) => onPointer(phase, event));
    }
    intercept('lostpointercapture', (event) => onPointer('cancel', event));
    field.addEventListener('keydown', onKey, options);
  }
  const unsubscribe = controller.subscribe(({ cause }) => cause === 'set' && rest());
  rest();
  return () => {
    listening.abort();
    unsubscribe();
  };
}
