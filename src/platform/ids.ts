import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

export function newId(): string {
  // Hermes has no global crypto for uuid to find.
  return uuid({ random: getRandomValues(new Uint8Array(16)) });
}

export function newSeed(): number {
  return new DataView(getRandomValues(new Uint8Array(4)).buffer).getInt32(0);
}
