export interface FileToShare {
  /** Letters, digits and dashes, with an ending. */
  name: string;
  mime: string;
  bytes: ArrayBuffer;
}
