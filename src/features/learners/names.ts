export const MAX_NAME_LENGTH = 24;

/** Controls, formats, and the letters and signs that are drawn as nothing. */
const UNSEEN = /[\s\p{Cc}\p{Cf}\u115f\u1160\u2800]|\u034f|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;
/** They would turn round the sentence that a name stands in. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

export function tidyName(typed: string): string {
  return typed.normalize('NFC').replace(DIRECTION_CONTROLS, '').replace(/\s+/g, ' ').trim();
}

/** Equal for names that a parent could take for each other. */
function likenessOf(name: string): string {
  return name.normalize('NFKC').replace(UNSEEN, '').toLowerCase();
}

function isVisible(name: string): boolean {
  return /\P{M}/u.test(likenessOf(name));
}

function isAmong(name: string, others: readonly string[]): boolean {
  return others.map(likenessOf).includes(likenessOf(name));
}

export function faultOfName(
  name: string,
  taken: readonly string[],
): 'nameMissing' | 'nameTooLong' | 'nameTaken' | undefined {
  if (!isVisible(name)) return 'nameMissing';
  if ([...name].length > MAX_NAME_LENGTH) return 'nameTooLong';
  return isAmong(name, taken) ? 'nameTaken' : undefined;
}

/** What to call each learner, so that all can be seen and told apart whatever is stored. */
export function distinctNames(
  stored: readonly string[],
  unnamed: (number: number) => string,
): string[] {
  return stored.reduce<string[]>((names, own, index) => {
    let name = isVisible(own) ? tidyName(own) : unnamed(index + 1);
    while (isAmong(name, names)) name = `${name} (${index + 1})`;
    return [...names, name];
  }, []);
}
