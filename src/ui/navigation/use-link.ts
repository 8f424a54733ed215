import { useLocalSearchParams } from 'expo-router';
import type * as z from 'zod/mini';

/** The screen's link parameters, checked by a schema. Undefined for a link that makes no sense. */
export function useLink<Params>(
  schema: z.ZodMiniType<Params>,
  defaults?: object,
): Params | undefined {
  const params = Object.entries(useLocalSearchParams()).map(([name, text]) => [
    name,
    typeof text === 'string' && /^\d+$/.test(text) ? Number(text) : text,
  ]);
  return schema.safeParse({ ...defaults, ...Object.fromEntries(params) }).data;
}
