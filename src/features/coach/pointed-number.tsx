import type { ReactNode } from 'react';

import type { Decimal } from '@/core/number/decimal';
import { placesOf, writeNumber } from '@/core/number/digits';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';

interface PointedNumberProps {
  value: Decimal;
  isPointed: (place: number) => boolean;
  /** That of the text around it. */
  size: number;
}

/** A number inside a text, with the very digits that the coach means picked out. */
export function PointedNumber({ value, isPointed, size }: PointedNumberProps): ReactNode {
  const style = {
    textDecorationLine: 'underline',
    backgroundColor: usePalette().vermilionWash,
  } as const;
  const places = placesOf(value);
  // Split around its digits, a number has one at each odd index.
  return writeNumber(value)
    .split(/(\d)/)
    .map((piece, index) => {
      const place = places[(index - 1) / 2];
      if (place === undefined || !isPointed(place)) return piece;
      return (
        <Text
          key={index}
          testID={`pointed-digit-${place}`}
          variant="figure"
          size={size}
          color="vermilion"
          style={style}
        >
          {piece}
        </Text>
      );
    });
}
