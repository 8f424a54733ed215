/** A phone gives an app time to finish its writes as it leaves the screen. */
export function leavePartingNote(_text: string): void {}

export function partingNote(): string | null {
  return null;
}
