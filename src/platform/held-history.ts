/** A phone has no history but the router's own. */
export function useHeldHistory(_isHeld: boolean, _onBack: () => void): void {}
