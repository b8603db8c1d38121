import { CATALOGUE, findReportType } from '@pestwatch/contract';
import { Refusal } from '../http/refusal';

/** A mistyped type would match nothing, which reads as "no reports". */
export function requireKnownTypes(
  field: 'type' | 'types',
  given: string | string[] = [],
): void {
  if ([given].flat().every(type => findReportType(CATALOGUE, type))) return;
  const known = CATALOGUE.types.map(type => type.id).join(', ');
  throw new Refusal('invalid', {
    fields: { [field]: `The pest types are: ${known}.` },
  });
}
