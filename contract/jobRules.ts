import type { Membership } from './business';
import {
  allSpecies,
  findReportType,
  type Catalogue,
  type DetailField,
  type ReportType,
} from './catalogue';
import type { FieldErrors } from './errors';
import {
  EMPTY_JOB,
  JOB_FIELD_NAMES,
  type Job,
  type JobFields,
  type JobInput,
  type JobStatus,
} from './jobs';

/** Publishing a job older than this warns that neighbours will still be alerted. */
export const OLD_JOB_DAYS = 30;

/** How complete a job has to be: as a draft, to be filed privately, or to be published. */
export type Completeness = 'draft' | 'private' | 'public';

export function requiredCompleteness(
  job: Pick<Job, 'status' | 'publishedAt'>,
): Completeness {
  if (job.status === 'draft') return 'draft';
  return job.publishedAt === null ? 'private' : 'public';
}

/** Filed without ever having been public. */
export function isPrivate(job: Pick<Job, 'status' | 'publishedAt'>): boolean {
  return job.status === 'archived' && job.publishedAt === null;
}

/** A draft whose main action is File privately. It is never offered as ready to publish. */
export function isMeantPrivate(
  job: Pick<JobFields, 'nothingFound' | 'followUpOf'>,
): boolean {
  return job.nothingFound || job.followUpOf !== null;
}

function detailProblem(
  field: DetailField,
  value: boolean | string,
): string | undefined {
  if (field.kind === 'boolean')
    return typeof value === 'boolean'
      ? undefined
      : `${field.label} is yes or no.`;
  if (field.kind === 'text')
    return typeof value === 'string' ? undefined : `${field.label} is text.`;
  const ids = field.options.map(option => option.id);
  return ids.some(id => id === value)
    ? undefined
    : `${field.label} is one of: ${ids.join(', ')}.`;
}

/** Until a draft has a type, it may hold the species and details of any. */
function anyType({
  types,
}: Catalogue): Pick<ReportType, 'name' | 'species' | 'fields'> {
  return {
    name: 'species',
    species: types.flatMap(type => type.species),
    fields: types.flatMap(type => type.fields),
  };
}

/** The fields that are optional at every level. */
function recordProblems(fields: JobFields, catalogue: Catalogue): FieldErrors {
  const problems: FieldErrors = {};
  if (fields.nothingFound && fields.species !== null)
    problems.nothingFound = 'A job on which nothing was found has no species.';
  if (
    fields.alsoFound.some(
      id => !allSpecies(catalogue).some(entry => entry.id === id),
    )
  )
    problems.alsoFound =
      'One of the other species found is not in the catalogue.';
  for (const id of Object.keys(fields.treatmentRecord))
    if (!catalogue.treatmentFields.some(field => field.id === id))
      problems[`treatmentRecord.${id}`] =
        'The treatment record has no such field.';
  return problems;
}

/**
 * What is wrong or missing at this level of completeness, by field path.
 * `today` is the business's. A type that the catalogue lacks is reported under `type` alone.
 */
export function jobProblems(
  fields: JobFields,
  level: Completeness,
  catalogue: Catalogue,
  today: string,
): FieldErrors {
  if (fields.nothingFound && level === 'public')
    return {
      nothingFound: 'A job on which nothing was found cannot be public.',
    };

  const problems = recordProblems(fields, catalogue);
  const type =
    fields.type === null
      ? anyType(catalogue)
      : findReportType(catalogue, fields.type);

  if (fields.type === null && level !== 'draft')
    problems.type = 'Choose a report type.';
  if (fields.type !== null && !type)
    problems.type = 'This report type is not in the catalogue.';

  if (fields.jobDate === null && level !== 'draft')
    problems.jobDate = 'Choose the job date.';
  if (fields.jobDate !== null && fields.jobDate > today)
    problems.jobDate = 'The job date cannot be in the future.';

  if ((fields.lat === null) !== (fields.lng === null)) {
    problems[fields.lat === null ? 'lat' : 'lng'] =
      'Give both latitude and longitude, or neither.';
  }

  if (level === 'public') {
    if (fields.species === null) problems.species = 'Choose the species.';
    if (fields.severity === null) problems.severity = 'Choose the severity.';
    if (fields.lat === null)
      problems.lat ??= 'Confirm the pin, or use your current position.';
  }

  if (
    type &&
    fields.species !== null &&
    !type.species.some(entry => entry.id === fields.species)
  ) {
    problems.species = `This species is not in the ${type.name} list.`;
  }

  for (const field of type?.fields ?? []) {
    const value = fields.details[field.id];
    const missing =
      value === undefined || (typeof value === 'string' && !value.trim());
    const problem = missing
      ? level === 'public' &&
        fields.type !== null &&
        `${field.label} is needed to publish.`
      : detailProblem(field, value);
    if (problem) problems[`details.${field.id}`] = problem;
  }
  if (type) {
    for (const id of Object.keys(fields.details)) {
      if (!type.fields.some(field => field.id === id))
        problems[`details.${id}`] = 'This report type has no such detail.';
    }
  }
  return problems;
}

/** The fields after a save. Details are replaced whole, and are dropped when the type changes. */
export function applyJobInput(stored: JobFields, input: JobInput): JobFields {
  const fields = Object.fromEntries(
    JOB_FIELD_NAMES.map(name => [
      name,
      input[name] === undefined
        ? stored[name]
        : (input[name] ?? EMPTY_JOB[name]),
    ]),
  ) as JobFields;
  const typeChanged = stored.type !== null && fields.type !== stored.type;
  const details = typeChanged && !input.details ? {} : fields.details;
  return {
    ...fields,
    details: withoutNulls(details),
    treatmentRecord: withoutNulls(fields.treatmentRecord),
    alsoFound: [...new Set(fields.alsoFound)],
    // Naming a species replaces "Nothing found", unless the input says both.
    nothingFound: input.nothingFound ?? (fields.nothingFound && !input.species),
  };
}

const withoutNulls = <Value>(
  values: Record<string, Value>,
): Record<string, Value> =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== null),
  );

/** Compares one field's values: plain ones, or lists and records of plain ones. */
export function sameFieldValue(one: unknown, other: unknown): boolean {
  if (typeof one !== 'object' || typeof other !== 'object' || !one || !other)
    return one === other;
  return Object.keys({ ...one, ...other }).every(
    key => Reflect.get(one, key) === Reflect.get(other, key),
  );
}

export function sameJobFields(one: JobFields, other: JobFields): boolean {
  return JOB_FIELD_NAMES.every(name => sameFieldValue(one[name], other[name]));
}

const BUSINESS_MOVES: Record<JobStatus, JobStatus[]> = {
  draft: ['published', 'archived'],
  published: ['archived'],
  archived: [],
  hidden: [],
};

export function businessCanMove(from: JobStatus, to: JobStatus): boolean {
  return BUSINESS_MOVES[from].includes(to);
}

export function canEditJob(
  member: Pick<Membership, 'role' | 'userId'>,
  job: Pick<Job, 'inspectorId'>,
): boolean {
  return member.role === 'owner' || member.userId === job.inspectorId;
}
