import { wishSchema } from '@/core/planners/wish';

/** The values of a field that has only so many, and otherwise one that a number or an id can take. */
function valuesOf(field): unknown[] {
  if (field.def.type === 'optional') return [undefined];
  return field._zod.values ? [...field._zod.values] : [field.def.type === 'number' ? 1000 : 'id'];
}

/** Every wish that the schema admits, so that a new one joins a test without being listed. */
export const EVERY_WISH = wishSchema.def.options
  .flatMap(({ shape }) =>
    Object.entries(shape).reduce(
      (wishes, [name, field]) =>
        wishes.flatMap((wish) => valuesOf(field).map((value) => ({ ...wish, [name]: value }))),
      [{}],
    ),
  )
  .filter((wish) => wishSchema.safeParse(wish).success);
