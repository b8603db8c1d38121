import { writeFile } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import { unescape } from 'node:querystring';
import { LIMITS } from '@pestwatch/contract';
import type { FastifyRequest } from 'fastify';
import { Refusal, refusalOf } from '../http/refusal';

/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;

const tooLarge = (): Refusal => refusalOf('file', 'file_too_large');
const invalid = (message: string): Refusal =>
  new Refusal('invalid', { fields: { file: message } });
const noFile = (): Refusal =>
  invalid('Send one file, as the multipart field "file".');
const brokenOff = (): Refusal =>
  invalid('The upload was malformed or broke off. Send the file again.');

/** React Native percent-encodes a file's name. Control and direction marks would let one name pass for another, and folders are left out. */
function readableName(sent: string | undefined): string {
  const name = unescape(sent ?? '')
    .replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '')
    .replace(/.*[/\\]/s, '')
    .trim();
  return [...name].slice(0, LIMITS.nameChars).join('') || 'file';
}

async function copyParts(
  request: FastifyRequest,
  target: FileHandle,
): Promise<string> {
  let name: string | undefined;
  // Reading on to the last part is what shows that the upload was whole.
  for await (const part of request.parts()) {
    if (part.type !== 'file') continue;
    if (part.fieldname !== 'file') throw noFile();
    if (part.file.truncated) throw tooLarge();
    part.file.once('limit', () => part.file.destroy(tooLarge()));
    await writeFile(target, part.file);
    name = readableName(part.filename);
  }
  if (name === undefined) throw noFile();
  return name;
}

/** How large the request's file can be. One that announces itself as too large is refused. */
export function mostBytesOf({ headers }: FastifyRequest): number {
  const bytes = Number(headers['content-length'] ?? LIMITS.fileBytes);
  if (bytes > LIMITS.fileBytes + ENVELOPE_BYTES) throw tooLarge();
  return bytes;
}

/** Streams the multipart field `file` into `target`, and gives its name. */
export async function receiveFile(
  request: FastifyRequest,
  target: FileHandle,
): Promise<string> {
  if (request.raw.destroyed) throw brokenOff();
  try {
    return await copyParts(request, target);
  } catch (error) {
    // A client that is still sending reads the refusal only after the server has read the rest of the body.
    request.raw.unpipe().resume();
    const named =
      error instanceof Refusal ||
      (error instanceof Error && ('syscall' in error || 'statusCode' in error));
    throw named ? error : brokenOff();
  }
}
