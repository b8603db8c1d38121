import { z } from 'zod';
import { errorReply } from './errors';
import {
  freeText,
  latitude,
  longitude,
  pageQuery,
  plainDate,
  queryNumber,
  requiredText,
  timestamp,
  uuid,
} from './fields';
import { LIMITS } from './limits';

export const SEVERITIES = ['low', 'medium', 'high'] as const;
export const severity = z.enum(SEVERITIES, 'Severity is low, medium or high.');
export type Severity = z.infer<typeof severity>;

export const JOB_STATUSES = [
  'draft',
  'published',
  'archived',
  'hidden',
] as const;
export const jobStatus = z.enum(
  JOB_STATUSES,
  'The status is draft, published, archived or hidden.',
);
export type JobStatus = z.infer<typeof jobStatus>;

export const catalogueId = requiredText(
  60,
  'Choose one from the list.',
).toLowerCase();

const detailValue = z.union(
  [z.boolean(), freeText(LIMITS.detailChars)],
  'Give text, or true or false.',
);

const treatmentValue = freeText(LIMITS.treatmentChars);

/**
 * What a person fills in. A draft may leave any of it empty.
 * Storage, saving and merging follow from this list, or fail to compile without a new key.
 */
export const jobFields = z.object({
  type: catalogueId.nullable(),
  species: catalogueId.nullable(),
  severity: severity.nullable(),
  jobDate: plainDate.nullable(),
  address: freeText(LIMITS.addressChars),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  notes: freeText(LIMITS.notesChars),
  details: z.record(freeText(60), detailValue),
  client: freeText(LIMITS.clientChars),
  /** A finished inspection with no species. It can only be filed privately. */
  nothingFound: z.boolean('Give true or false.'),
  /** Further species, of any type. They are never public and alert nobody. */
  alsoFound: z
    .array(catalogueId, 'Give a list of species.')
    .max(LIMITS.alsoFound, `Choose at most ${LIMITS.alsoFound} species.`),
  /** The business's own name for the species "Other". */
  otherSpecies: freeText(LIMITS.nameChars),
  /** Text by the ids of the catalogue's `treatmentFields`. */
  treatmentRecord: z.record(freeText(60), treatmentValue),
  /** The earlier job that this one revisits. It may not have reached the server, so it is not looked up. */
  followUpOf: uuid.nullable(),
});
export type JobFields = z.infer<typeof jobFields>;

export const EMPTY_JOB: JobFields = {
  type: null,
  species: null,
  severity: null,
  jobDate: null,
  address: '',
  lat: null,
  lng: null,
  notes: '',
  details: {},
  client: '',
  nothingFound: false,
  alsoFound: [],
  otherSpecies: '',
  treatmentRecord: {},
  followUpOf: null,
};

export const JOB_FIELD_NAMES = jobFields.keyof().options;

/** Only the fields of a job. One that is missing is empty. */
export function fieldsOf(source: Partial<JobFields> | null): JobFields {
  const fields = { ...EMPTY_JOB };
  for (const name of JOB_FIELD_NAMES)
    if (source?.[name] !== undefined)
      Object.assign(fields, { [name]: source[name] });
  return fields;
}

const nullableFields = Object.fromEntries(
  JOB_FIELD_NAMES.map(name => [name, jobFields.shape[name].nullable()]),
) as {
  [Name in keyof JobFields]: z.ZodNullable<(typeof jobFields.shape)[Name]>;
};

const version = z.int('The version is a whole number.').min(0);

/** A field left out keeps its stored value, and null empties it. */
export const jobInput = z
  .object({
    ...nullableFields,
    details: z.record(freeText(60), detailValue.nullable()).nullable(),
    treatmentRecord: z
      .record(freeText(60), treatmentValue.nullable())
      .nullable(),
    baseVersion: version.nullable(),
    /** The job at `baseVersion`. It is read only when a restore has lost the job, and this save brings it back. */
    lastKnown: z.object({ inspectorId: uuid.nullable(), status: jobStatus }),
  })
  .partial();
export type JobInput = z.infer<typeof jobInput>;

const attachmentIds = z
  .array(uuid, 'Give a list of ids.')
  .max(
    LIMITS.attachmentsPerJob,
    `Give at most ${LIMITS.attachmentsPerJob} ids.`,
  );

/** The job as its user saw it. Publishing, archiving or deleting is refused if the stored job differs. */
export const seenJob = z
  .object({ baseVersion: version, attachmentIds })
  .partial();
export type SeenJob = z.infer<typeof seenJob>;

/** The same in a query string, with commas between the ids. */
export const seenJobQuery = z
  .object({
    baseVersion: queryNumber(version),
    attachmentIds: z.preprocess(
      ids => (typeof ids === 'string' ? ids.split(',').filter(Boolean) : ids),
      attachmentIds,
    ),
  })
  .partial();

export const previewQuery = z.object({
  warnings: z.stringbool('Give true or false.').optional(),
});

/** What the publisher should know first. It is not public. */
export const publishWarnings = z.object({
  /** The cell is outside any town, so it may hold one house. */
  rural: z.boolean(),
  /** For a follow-up, when an earlier visit was last published. */
  alertedAt: timestamp.nullable(),
});
export type PublishWarnings = z.infer<typeof publishWarnings>;

export const attachment = z.object({
  id: z.string(),
  jobId: z.string(),
  name: z.string(),
  url: z.string(),
  thumbnailUrl: z.string().nullable(),
  mime: z.string(),
  sizeBytes: z.number(),
});
export type Attachment = z.infer<typeof attachment>;

export const job = z.object({
  id: z.string(),
  businessId: z.string(),
  /** Both are null once the inspector's account is deleted. */
  inspectorId: z.string().nullable(),
  inspectorName: z.string().nullable(),
  type: z.string().nullable(),
  species: z.string().nullable(),
  severity: severity.nullable(),
  jobDate: z.string().nullable(),
  address: z.string(),
  suburb: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  gridLat: z.number().nullable(),
  gridLng: z.number().nullable(),
  notes: z.string(),
  details: z.record(z.string(), z.union([z.boolean(), z.string()])),
  client: z.string(),
  nothingFound: z.boolean(),
  alsoFound: z.array(z.string()),
  otherSpecies: z.string(),
  treatmentRecord: z.record(z.string(), z.string()),
  followUpOf: z.string().nullable(),
  status: jobStatus,
  hiddenReason: z.string().nullable(),
  version: z.number(),
  attachments: z.array(attachment),
  publishedAt: timestamp.nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
}) satisfies z.ZodType<JobFields>;
export type Job = z.infer<typeof job>;

/** A 409. With the code `stale_version` it carries the job as stored. */
export const jobConflictReply = errorReply.extend({ job: job.optional() });
export type JobConflictReply = z.infer<typeof jobConflictReply>;

export const jobListQuery = pageQuery.extend({
  q: freeText(LIMITS.jobSearchChars).optional(),
  type: catalogueId.optional(),
  status: jobStatus.optional(),
  inspectorId: uuid.optional(),
  from: plainDate.optional(),
  to: plainDate.optional(),
});
export type JobListQuery = z.infer<typeof jobListQuery>;

export const jobExportQuery = jobListQuery.omit({ limit: true, cursor: true });
export type JobExportQuery = z.infer<typeof jobExportQuery>;

export const jobInspector = z.object({ id: z.string(), name: z.string() });
export type JobInspector = z.infer<typeof jobInspector>;
