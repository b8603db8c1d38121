/** The colours that text and icons may take. Each is readable on the page, a card and a band. */
export const TONES = [
  'text',
  'muted',
  'accent',
  'warning',
  'danger',
  'info',
] as const;
export type Tone = (typeof TONES)[number];

export interface Palette extends Record<Tone, string> {
  page: string;
  card: string;
  band: string;
  hairline: string;
  outline: string;
  primary: string;
  onPrimary: string;
  capsule: string;
  dangerFill: string;
  pressed: string;
  scrim: string;
  /** For charts and pins, in the order of the catalogue's types. */
  series: string[];
}

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    page: '#ffffff',
    card: '#ebebeb',
    band: '#ebebeb',
    hairline: '#e4e4e7',
    outline: '#808080',
    text: '#000000',
    muted: '#636363',
    primary: '#08820e',
    onPrimary: '#ffffff',
    accent: '#06730b',
    capsule: '#cee8d7',
    dangerFill: '#ab1e3e',
    danger: '#ab1e3e',
    warning: '#a04a00',
    info: '#3153bd',
    pressed: 'rgba(0, 0, 0, 0.1)',
    scrim: 'rgba(0, 0, 0, 0.4)',
    series: ['#08820e', '#3a5fd0', '#d03a3a'],
  },
  dark: {
    page: '#000000',
    card: '#1b1a1b',
    band: '#171717',
    hairline: '#303030',
    outline: '#707070',
    text: '#ffffff',
    muted: '#9a9a9a',
    primary: '#08820e',
    onPrimary: '#ffffff',
    accent: '#3ad04b',
    capsule: '#232725',
    dangerFill: '#ab1e3e',
    danger: '#ff6b81',
    warning: '#f87a0c',
    info: '#8fa8ff',
    pressed: 'rgba(255, 255, 255, 0.14)',
    scrim: 'rgba(0, 0, 0, 0.6)',
    series: ['#3ad04b', '#3a5fd0', '#d03a3a'],
  },
};
