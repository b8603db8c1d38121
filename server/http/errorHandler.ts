import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { codeOf, isDiskFull, isMissingParent, isOutage } from '../db/faults';
import { Refusal } from './refusal';

const invalid = (message: string) => (): Refusal =>
  new Refusal('invalid', { message });
const malformed = invalid('The request is malformed or incomplete.');
const oneFile = invalid('Send one file, as the multipart field "file".');

/** What Node, Fastify and its plugins throw at a bad request, in the API's own words. */
const FRAMEWORK_REFUSALS: Record<string, () => Refusal> = {
  HPE_HEADER_OVERFLOW: () => new Refusal('too_large'),
  FST_ERR_CTP_BODY_TOO_LARGE: () => new Refusal('too_large'),
  FST_ERR_CTP_INVALID_JSON_BODY: invalid('The request is not valid JSON.'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: invalid(
    'Send JSON with the content type application/json, or a file as multipart/form-data.',
  ),
  FST_ERR_BAD_URL: invalid('The address of the request is malformed.'),
  FST_ERR_MAX_PARAM_LENGTH: () => new Refusal('not_found'),
  FST_REQ_FILE_TOO_LARGE: () => new Refusal('file_too_large'),
  FST_INVALID_MULTIPART_CONTENT_TYPE: oneFile,
  FST_FILES_LIMIT: oneFile,
  FST_FIELDS_LIMIT: oneFile,
  FST_PARTS_LIMIT: oneFile,
};

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDiskFull(error)) return new Refusal('storage_full');
  if (isOutage(error)) return new Refusal('database_unavailable');
  // A parallel request deleted the record that this one builds on.
  if (isMissingParent(error)) return new Refusal('not_found');

  const known = FRAMEWORK_REFUSALS[codeOf(error)];
  if (known) return known();
  const status =
    error instanceof Error && 'statusCode' in error
      ? Number(error.statusCode)
      : 500;
  if (status === 403 || status === 404) return new Refusal('not_found');
  return status < 500 ? malformed() : new Refusal('internal');
}

export function sendRefusal(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) {
    request.log.error(
      { err: error, method: request.method, route: request.routeOptions.url },
      refusal.code,
    );
  }
  // Closing on a client that is still sending would lose it the refusal. The rest is read and thrown away.
  if (refusal.code === 'too_large') reply.removeHeader('connection');
  const { retryAfterSeconds } = refusal.particulars;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply
    .code(refusal.status)
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send(refusal.body);
}

/** Answers what Node could not read as HTTP, such as an address of many kilobytes. */
export function refuseConnection(error: Error, socket: Socket): void {
  const { status, body } = (FRAMEWORK_REFUSALS[codeOf(error)] ?? malformed)();
  const json = JSON.stringify(body);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'content-type: application/json; charset=utf-8',
    `content-length: ${Buffer.byteLength(json)}`,
    'connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${json}`);
  socket.destroy();
}
