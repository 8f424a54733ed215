/** A phone's controls need nothing added. */
export function controlProps(_role: string, _activate: () => void): object {
  return {};
}
