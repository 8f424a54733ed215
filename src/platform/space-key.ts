/** A phone's keyboard support already activates every kind of control. */
export function spaceKeyProps(_activate: () => void): object {
  return {};
}
