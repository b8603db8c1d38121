/** Sharp enough to show a mud tube, and small enough for one bar of signal. */
export const PHOTO_EDGE_PX = 2048;
export const PHOTO_QUALITY = 0.8;
