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

/** Each weight is its own family, so no style sets `fontWeight`. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;
