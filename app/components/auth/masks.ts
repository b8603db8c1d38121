import type { Mask } from 'react-native-mask-input';

// A fixed mask silently drops what does not fit it. These grow with the text
// and take any character, so the schema can name the problem instead.
const ANY = /[\s\S]/;
const slots = (count: number): RegExp[] => Array<RegExp>(count).fill(ANY);

/** Australian numbers that were typed whole and without spaces. */
const GROUPINGS: [shape: RegExp, groups: number[]][] = [
  [/^(04\d\d|1[38]00)\d{6}$/, [4, 3, 3]],
  [/^0[2378]\d{8}$/, [2, 4, 4]],
  [/^\+614\d{8}$/, [3, 3, 3, 3]],
];

export const licenceMask: Mask = (text = '') => slots(text.length);

export const phoneMask: Mask = (text = '') => {
  const groups = GROUPINGS.find(([shape]) => shape.test(text))?.[1] ?? [
    text.length,
  ];
  return groups.flatMap((size, index) =>
    index ? [' ', ...slots(size)] : slots(size),
  );
};
