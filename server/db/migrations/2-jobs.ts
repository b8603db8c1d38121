import { sql } from 'kysely';
import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();

async function createJobs(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('jobs')
    .addColumn('id', types.key, column => column.primaryKey().notNull())
    .addColumn('businessId', types.key, column =>
      column.notNull().references('businesses.id'),
    )
    .addColumn('inspectorId', types.key, column =>
      column.references('users.id').onDelete('set null'),
    )
    .addColumn('type', types.key)
    .addColumn('species', types.key)
    .addColumn('severity', types.key)
    .addColumn('jobDate', types.day)
    .addColumn('address', types.text, required)
    .addColumn('suburb', types.key)
    .addColumn('lat', types.double)
    .addColumn('lng', types.double)
    .addColumn('notes', types.text, required)
    .addColumn('details', types.json, required)
    .addColumn('status', types.key, required)
    .addColumn('hiddenReason', types.text)
    .addColumn('hiddenAt', types.instant)
    .addColumn('version', types.integer, required)
    .addColumn('attachmentCount', types.integer, required)
    .addColumn('publishedAt', types.instant)
    .addColumn('createdAt', types.instant, required)
    .addColumn('updatedAt', types.instant, required)
    .addColumn('listDate', types.day, required)
    .addColumn('cell', types.bigint)
    .addColumn('eraCell', types.bigint)
    .addColumn('mapKey', types.bigint)
    .execute();
}

async function indexJobs(db: Kysely<unknown>): Promise<void> {
  const listOrder = ['listDate', 'createdAt', 'id'];
  // A search reads nothing but its index, which holds nothing private.
  const shown = [
    'jobDate',
    'id',
    'species',
    'severity',
    'suburb',
    'businessId',
  ];
  const published = `status = 'published'`;

  // Saving a draft pays only for the first three.
  const indexes: [name: string, columns: string[], where?: string][] = [
    ['jobsByDate', ['businessId', ...listOrder]],
    ['jobsByKind', ['businessId', 'status', 'type', ...listOrder]],
    [
      'jobsByInspector',
      ['inspectorId', 'businessId', 'status', 'type', ...listOrder],
    ],
    ['jobsByCell', ['type', 'cell', ...shown], published],
    ['jobsByEra', ['type', 'eraCell', 'cell', ...shown], published],
    ['jobsByCompanyCell', ['businessId', 'cell'], published],
    [
      'jobsByMapKey',
      ['businessId', 'type', 'mapKey', 'lat', 'lng', 'id'],
      '"mapKey" is not null',
    ],
    [
      'jobsByPublishing',
      ['businessId', 'publishedAt'],
      '"publishedAt" is not null',
    ],
    ['jobsByHiding', ['hiddenAt', 'id'], `status = 'hidden'`],
  ];
  for (const [name, columns, where] of indexes) {
    const index = db.schema.createIndex(name).on('jobs').columns(columns);
    await (where ? index.where(sql.raw<boolean>(where)) : index).execute();
  }
}

async function createFiles(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('attachments')
    .addColumn('jobId', types.key, column =>
      column.notNull().references('jobs.id').onDelete('cascade'),
    )
    .addColumn('id', types.key, required)
    .addColumn('fileKey', types.key)
    .addColumn('position', types.integer, required)
    .addColumn('name', types.text, required)
    .addColumn('mime', types.key, required)
    .addColumn('sizeBytes', types.integer, required)
    .addPrimaryKeyConstraint('attachmentsKey', ['jobId', 'id'])
    .execute();
  await db.schema
    .createTable('looseFiles')
    .addColumn('key', types.key, column => column.primaryKey().notNull())
    .addColumn('listedAt', types.instant, required)
    .addColumn('doomed', types.boolean, required)
    .execute();
}

async function createSummaries(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  const storedInKeyOrder = sql.raw(
    types.engine === 'sqlite' ? 'without rowid' : '',
  );
  await db.schema
    .createTable('areaCounts')
    .addColumn('scope', types.key, required)
    .addColumn('level', types.integer, required)
    .addColumn('area', types.bigint, required)
    .addColumn('type', types.key, required)
    .addColumn('count', types.integer, required)
    .addColumn('rowSum', types.bigint, required)
    .addColumn('columnSum', types.bigint, required)
    .addPrimaryKeyConstraint('areaCountsKey', [
      'scope',
      'level',
      'area',
      'type',
    ])
    .modifyEnd(storedInKeyOrder)
    .execute();
  await db.schema
    .createTable('jobTallies')
    .addColumn('businessId', types.key, required)
    .addColumn('facet', types.key, required)
    .addColumn('month', types.key, required)
    .addColumn('value', types.key, required)
    .addColumn('count', types.integer, required)
    .addPrimaryKeyConstraint('jobTalliesKey', [
      'businessId',
      'facet',
      'month',
      'value',
    ])
    .modifyEnd(storedInKeyOrder)
    .execute();
}

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await createJobs(db, types);
  await indexJobs(db);
  await createFiles(db, types);
  await createSummaries(db, types);
}
