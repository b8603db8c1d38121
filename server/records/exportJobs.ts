import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CATALOGUE, FORMER_MEMBER, isPrivate } from '@pestwatch/contract';
import type { Job, JobExportQuery, Page } from '@pestwatch/contract';
import { stringify } from 'csv-stringify/sync';
import type { Db } from '../db/database';
import { listJobs } from '../jobs/listJobs';
import {
  capitalised,
  detailText,
  finding,
  speciesName,
  typeName,
} from './jobWords';

/** Few enough to read and write in under 10 ms. */
const JOBS_PER_READ = 100;

type Column = [heading: string, cell: (job: Job) => string | number | null];

const status = (job: Job): string =>
  isPrivate(job) ? 'Private' : capitalised(job.status);

const COLUMNS: Column[] = [
  ['Job date', job => job.jobDate],
  ['Status', status],
  ['Client or site', job => job.client],
  ['Address', job => job.address],
  ['Suburb', job => job.suburb],
  ['Type', typeName],
  ['Species', finding],
  [
    'Also found',
    job => job.alsoFound.map(id => speciesName(job, id)).join('; '),
  ],
  ['Severity', job => capitalised(job.severity ?? '')],
  ...CATALOGUE.types.flatMap(type =>
    type.fields.map((field): Column => [
      `${type.name}: ${field.label}`,
      job => (job.type === type.id ? detailText(job, field) : ''),
    ]),
  ),
  ...CATALOGUE.treatmentFields.map(({ id, label }): Column => [
    label,
    job => job.treatmentRecord[id] ?? '',
  ]),
  ['Notes', job => job.notes],
  ['Inspector', job => job.inspectorName ?? FORMER_MEMBER],
  ['Files', job => job.attachments.length],
  ['Latitude', job => job.lat],
  ['Longitude', job => job.lng],
  ['Published at', job => job.publishedAt],
  ['Created at', job => job.createdAt],
  ['Job id', job => job.id],
  ['Follow-up of', job => job.followUpOf],
];

// Excel reads UTF-8 only after a byte order mark, and would run a cell that starts like a formula.
const FOR_EXCEL = {
  record_delimiter: 'windows',
  quote_record_delimiter: true,
  escape_formulas: true,
} as const;

/** Holds one page at a time, and reads the next only when the client has taken it. */
export async function exportJobs(
  db: Db,
  businessId: string,
  filter: JobExportQuery,
): Promise<Readable> {
  const read = (cursor?: string): Promise<Page<Job>> =>
    listJobs(db, businessId, { ...filter, cursor, limit: JOBS_PER_READ });

  async function* lines(page: Page<Job>): AsyncIterable<string> {
    const headings = COLUMNS.map(([heading]) => heading);
    yield stringify([headings], { ...FOR_EXCEL, bom: true });
    for (;;) {
      const rows = page.items.map(job => COLUMNS.map(([, cell]) => cell(job)));
      yield stringify(rows, FOR_EXCEL);
      if (page.nextCursor === null) return;
      // SQLite answers without leaving the event loop, so other calls get their turn here.
      await setImmediate();
      page = await read(page.nextCursor);
    }
  }

  // A failure of the first read is still answered as an error, and a later one breaks the connection.
  return Readable.from(lines(await read()), { objectMode: false });
}
