import { useFontScale } from './textScale';

const LARGEST_SCALE_SIDE_BY_SIDE = 1.2;

/** Whether what usually sits side by side has to stack, to keep its words whole. */
export function useIsLargeText(): boolean {
  return useFontScale() > LARGEST_SCALE_SIDE_BY_SIDE;
}
