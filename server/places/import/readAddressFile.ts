import { createReadStream } from 'node:fs';
import { PassThrough, pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { fileTypeFromFile } from 'file-type';
import { codeOf } from '../../db/faults';
import { OperatorError } from '../../operatorError';
import { type FileRow, MAX_ROW_BYTES } from './addressRow';
import { readCsv } from './readCsv';
import { cellsOfFeature, readGeoJson } from './readGeoJson';

async function firstLineOf(input: Readable): Promise<string> {
  let text = '';
  for await (const chunk of input) {
    text += chunk;
    if (text.length >= MAX_ROW_BYTES) break;
  }
  return text.trimStart().split(/[\r\n]/, 1)[0]!;
}

/** Streams the rows of an OpenAddresses download: GeoJSON with one feature a line, or CSV, gzipped or not. */
export async function* readAddressFile(
  path: string,
): AsyncGenerator<FileRow & { bytesRead: number }> {
  const format = (await fileTypeFromFile(path))?.ext;
  if (format === 'zip' || format === 'xlsx' || format === 'tar.gz') {
    throw new OperatorError(
      `${path} is a .${format} file. Import each GeoJSON or CSV file that it holds.`,
    );
  }
  let file = { bytesRead: 0 };
  function open(): Readable {
    const bytes = createReadStream(path);
    file = bytes;
    const unpacked = format === 'gz' ? createGunzip() : new PassThrough();
    // An error of either stream reaches whoever reads the last one.
    return pipeline(bytes, unpacked, () => {});
  }

  try {
    const firstLine = await firstLineOf(open());
    const isGeoJson = firstLine.startsWith('{');
    if (isGeoJson && !cellsOfFeature(firstLine)) {
      throw new OperatorError(
        `${path} is not OpenAddresses GeoJSON: its first line is not one feature.`,
      );
    }
    const rows = isGeoJson ? readGeoJson(open()) : readCsv(path, open);
    for await (const { rowNumber, cells } of rows) {
      yield { rowNumber, cells, bytesRead: file.bytesRead };
    }
  } catch (error) {
    if (!codeOf(error).startsWith('Z_')) throw error;
    throw new OperatorError(
      `${path} is cut short or damaged. Download it again.`,
    );
  }
}
