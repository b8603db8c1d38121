const blobs = new Map<string, Blob>();

/** Gives a blob an address, so that a browser's files pass around as a phone's do. */
export function holdBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return uri;
}

export function heldBlob(uri: string): Blob {
  const blob = blobs.get(uri);
  if (!blob) throw new Error('The file is no longer held.');
  return blob;
}

export function releaseBlob(uri: string): void {
  blobs.delete(uri);
  URL.revokeObjectURL(uri);
}
