import {
  findReportType,
  jobFields,
  jobProblems,
  type Catalogue,
  type FieldErrors,
  type JobFields,
  type Completeness,
} from '@pestwatch/contract';

/**
 * The server's own rules, by field path. A type, species or field that this phone's catalogue
 * lacks came from a newer one, so the server judges it.
 */
export function formProblems(
  fields: JobFields,
  level: Completeness,
  catalogue: Catalogue,
  today: string,
): FieldErrors {
  const known = findReportType(catalogue, fields.type)?.fields ?? [];
  const isLeftToServer = (path: string): boolean =>
    path === 'type' || path === 'species'
      ? fields[path] !== null
      : path === 'alsoFound' ||
        path.startsWith('treatmentRecord.') ||
        (path.startsWith('details.') &&
          !known.some(({ id }) => path === `details.${id}`));

  const rules = Object.entries(jobProblems(fields, level, catalogue, today));
  const issues = jobFields.safeParse(fields).error?.issues ?? [];
  return Object.fromEntries([
    ...rules.filter(([path]) => !isLeftToServer(path)),
    ...issues.map(issue => [issue.path.join('.'), issue.message]),
  ]);
}
