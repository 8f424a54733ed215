const light = {
  paper: '#FAF3E3',
  card: '#FFFDF8',
  /** Locked and empty things, pressed into the paper. */
  sunken: '#EEE5D1',
  /** The lip under a card. */
  edge: '#E4D8BE',
  /** Rules and outlines, on the paper or on a card. */
  hairline: '#DFD1B3',
  ink: '#2A1F1A',
  inkSoft: '#62554A',
  /** Indigo as a ground, with its lip, the light on its top and the text on it. */
  primary: '#27457B',
  primaryEdge: '#152A52',
  primaryLight: '#365CA3',
  onPrimary: '#FFFDF8',
  /** Indigo as text or line. */
  accent: '#27457B',
  accentWash: '#DBE4F7',
  /** The teacher's red pen. */
  vermilion: '#B92C1B',
  vermilionWash: '#F9DCD1',
  pine: '#286B66',
  pineWash: '#DAEBE0',
  amber: '#925711',
  amberWash: '#FDEBC6',
  /** Persimmon, for bars and shapes. It is too light for text. */
  kaki: '#E8913A',
  onKaki: '#2A1F1A',
  scrim: 'rgba(30, 20, 12, 0.55)',
};

export type Palette = Readonly<typeof light>;
export type ColorName = keyof Palette;

const dark: Palette = {
  paper: '#11182B',
  card: '#1F2944',
  sunken: '#19213A',
  edge: '#090D19',
  hairline: '#39466B',
  ink: '#F7EDD9',
  inkSoft: '#B6BCCD',
  primary: '#3F66B3',
  primaryEdge: '#24407A',
  primaryLight: '#4A72C2',
  onPrimary: '#FFFFFF',
  accent: '#A9C3F7',
  accentWash: '#2D3F6B',
  vermilion: '#FF9480',
  vermilionWash: '#512A2E',
  pine: '#7CCFC5',
  pineWash: '#21454A',
  amber: '#EDB766',
  amberWash: '#4B3C2C',
  kaki: '#E8913A',
  onKaki: '#2A1F1A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** A colour of the palette, thinned until the ground shows through. */
export function washOf(color: string): string {
  return `${color}24`;
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 14, lg: 18, xl: 26, round: 999 } as const;

/** The smallest side of anything that a child taps. */
export const TOUCH_SIZE = 48;
/** The widest that a column of text or controls grows on a tablet. */
export const COLUMN_WIDTH = 640;
/** An even share of a row. A view that gains `flex: 1` at a rotation keeps its old basis in Yoga. */
export const EVEN_SHARE = { width: 0, flexGrow: 1 } as const;

/** One hop of the companion, up and down. */
export const HOP_MS = 440;

export const fonts = { regular: 'MPLUS1p-Medium', bold: 'MPLUS1p-Bold' } as const;
