const TICK_MS = 8;

export function vibrate(): void {
  // Safari has no vibration.
  navigator.vibrate?.(TICK_MS);
}
