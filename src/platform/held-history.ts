export interface Hold {
  /** Of the screen that must stay. */
  readonly path: string;
  readonly hasScreenBehind: boolean;
  readonly onBack: () => void;
}

/** A phone has no history but the router's own. Returns the function that lets go. */
export function holdHistory(_hold: Hold): () => void {
  return () => undefined;
}
