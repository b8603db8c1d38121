import { Platform } from 'react-native';

export const space = { inner: 8, gutter: 12, block: 20, signIn: 28 } as const;
export const radius = {
  tile: 12,
  menu: 15,
  row: 16,
  block: 20,
  pill: 100,
} as const;

/** The least size of anything that can be tapped. */
export const TOUCH = 48;

/** For a letter that Poppins lacks, a browser would otherwise pick a serif. */
const FALLBACK = Platform.OS === 'web' ? ', sans-serif' : '';

/** Each weight is its own family, so no style sets `fontWeight`. */
export const fonts = {
  regular: `Poppins-Regular${FALLBACK}`,
  medium: `Poppins-Medium${FALLBACK}`,
  semiBold: `Poppins-SemiBold${FALLBACK}`,
  bold: `Poppins-Bold${FALLBACK}`,
} as const;
