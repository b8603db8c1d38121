import type { FileToShare } from './shareTypes';

const DOWNLOAD_START_MS = 60_000;

/** A browser keeps no copy. */
export async function forgetSharedFile(): Promise<void> {}

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** Downloads the file where there is no share sheet, or where the tap was too long ago for the browser to open it. */
export async function shareFile({
  name,
  mime,
  bytes,
}: FileToShare): Promise<void> {
  const file = new File([bytes], name, { type: mime });
  // A computer's share sheet offers no way to save.
  const isPhone = matchMedia('(pointer: coarse)').matches;
  if (!isPhone || !navigator.canShare?.({ files: [file] }))
    return download(file);
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') download(file);
  });
}
