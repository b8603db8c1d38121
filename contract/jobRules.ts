import type { Membership } from './business';
import {
  findReportType,
  type Catalogue,
  type DetailField,
  type ReportType,
} from './catalogue';
import type { FieldErrors } from './errors';
import type { Job, JobFields, JobInput, JobStatus } from './jobs';

/** Publishing a job older than this warns that neighbours will still be alerted. */
export const OLD_JOB_DAYS = 30;

/** How complete a job has to be. */
export type JobStandard = 'draft' | 'private' | 'public';

export function standardOf(
  job: Pick<Job, 'status' | 'publishedAt'>,
): JobStandard {
  if (job.status === 'draft') return 'draft';
  return job.publishedAt === null ? 'private' : 'public';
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

/**
 * Why the fields fall short of a standard, by field path; empty when they meet it.
 * `today` is the business's. A type that the catalogue lacks is reported under `type` alone.
 */
export function jobProblems(
  fields: JobFields,
  standard: JobStandard,
  catalogue: Catalogue,
  today: string,
): FieldErrors {
  const problems: FieldErrors = {};
  const type =
    fields.type === null
      ? anyType(catalogue)
      : findReportType(catalogue, fields.type);

  if (fields.type === null && standard !== 'draft')
    problems.type = 'Choose a report type.';
  if (fields.type !== null && !type)
    problems.type = 'This report type is not in the catalogue.';

  if (fields.jobDate === null && standard !== 'draft')
    problems.jobDate = 'Choose the job date.';
  if (fields.jobDate !== null && fields.jobDate > today)
    problems.jobDate = 'The job date cannot be in the future.';

  if ((fields.lat === null) !== (fields.lng === null)) {
    problems[fields.lat === null ? 'lat' : 'lng'] =
      'Give both latitude and longitude, or neither.';
  }

  if (standard === 'public') {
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
      ? standard === 'public' &&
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

/** The fields that a save leaves. Details are replaced whole, and do not outlive a change of type. */
export function applyJobInput(stored: JobFields, input: JobInput): JobFields {
  const kept = <Value>(sent: Value | undefined, current: Value): Value =>
    sent === undefined ? current : sent;
  const type = kept(input.type, stored.type);
  const details =
    kept(
      input.details,
      type === (stored.type ?? type) ? stored.details : null,
    ) ?? {};
  return {
    type,
    species: kept(input.species, stored.species),
    severity: kept(input.severity, stored.severity),
    jobDate: kept(input.jobDate, stored.jobDate),
    address: kept(input.address, stored.address) ?? '',
    lat: kept(input.lat, stored.lat),
    lng: kept(input.lng, stored.lng),
    notes: kept(input.notes, stored.notes) ?? '',
    details: Object.fromEntries(
      Object.entries(details).filter(
        (entry): entry is [string, boolean | string] => entry[1] !== null,
      ),
    ),
  };
}

export function sameJobFields(one: JobFields, other: JobFields): boolean {
  const plain = [
    'type',
    'species',
    'severity',
    'jobDate',
    'address',
    'lat',
    'lng',
    'notes',
  ] as const;
  return (
    plain.every(key => one[key] === other[key]) &&
    Object.keys({ ...one.details, ...other.details }).every(
      key => one.details[key] === other.details[key],
    )
  );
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
