import type * as z from 'zod/mini';

export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return undefined;
  }
}

/** Undefined where the text does not fit the schema, so that a bad row spoils only itself. */
export function readJson<Value>(
  schema: z.ZodMiniType<Value>,
  text: string | null,
): Value | undefined {
  return schema.safeParse(parseJson(text)).data;
}
