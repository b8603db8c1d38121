import {
  findReportType,
  type Catalogue,
  type DetailField,
  type JobFields,
} from '@pestwatch/contract';

/** A plain field for a detail that this phone's catalogue lacks: `nestSize` reads "Nest size". */
function plainDetail(id: string, value: unknown): DetailField {
  const words = id.replace(/([a-z])([A-Z])|[-_]/g, '$1 $2').toLowerCase();
  return {
    id,
    label: words.charAt(0).toUpperCase() + words.slice(1),
    kind: typeof value === 'boolean' ? 'boolean' : 'text',
    options: [],
  };
}

export function detailField(
  catalogue: Catalogue,
  { type, details }: Pick<JobFields, 'type' | 'details'>,
  id: string,
): DetailField {
  const known = findReportType(catalogue, type)?.fields;
  return known?.find(field => field.id === id) ?? plainDetail(id, details[id]);
}
