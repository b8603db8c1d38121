import {
  CATALOGUE,
  findReportType,
  formatCoordinates,
  formatDay,
} from '@pestwatch/contract';
import type { Job } from '@pestwatch/contract';
import type { BusinessTable } from '../db/schema/accounts';
import {
  SPECIES,
  capitalised,
  detailText,
  finding,
  speciesName,
} from './jobWords';

export type ReportRow = [label: string, value: string];

/** All the text of a client's report. */
export interface ReportContent {
  business: { name: string; lines: string[] };
  title: string;
  subtitle: string;
  sections: { title: string; rows: ReportRow[] }[];
  reference: string;
}

function address({ address: typed, suburb, lat, lng }: Job): string {
  if (typed.trim() || lat === null || lng === null) return typed;
  return [suburb, formatCoordinates({ lat, lng })].filter(Boolean).join('\n');
}

function withScientificName(name: string, id: string | null): string {
  const scientificName = SPECIES.get(id ?? '')?.scientificName;
  return scientificName ? `${name} (${scientificName})` : name;
}

/** The notes are the business's own, and stay out. Rows and sections with nothing to say are left out too. */
export function reportContent(
  job: Job,
  business: Pick<BusinessTable, 'name' | 'licenceNo' | 'phone'>,
  inspectorLicence: string | null,
): ReportContent {
  const type = findReportType(CATALOGUE, job.type);
  const alsoFound = job.alsoFound.map(id =>
    withScientificName(speciesName(job, id), id),
  );
  const sections: Record<string, ReportRow[]> = {
    Visit: [
      ['Client or site', job.client],
      ['Address', address(job)],
      ['Date', job.jobDate ? formatDay(job.jobDate) : ''],
      ['Inspector', job.inspectorName ?? ''],
      ['Inspector licence', inspectorLicence ?? ''],
    ],
    Findings: [
      [
        job.nothingFound ? 'Outcome' : 'Pest',
        withScientificName(finding(job), job.species),
      ],
      ['Also found', alsoFound.join('\n')],
      ['Severity', capitalised(job.severity ?? '')],
      ...(type?.fields ?? []).map((field): ReportRow => [
        field.label,
        detailText(job, field),
      ]),
    ],
    'Treatment record': CATALOGUE.treatmentFields.map(({ id, label }) => [
      label,
      job.treatmentRecord[id] ?? '',
    ]),
  };

  return {
    business: {
      name: business.name,
      lines: [`Licence ${business.licenceNo}`, `Phone ${business.phone}`],
    },
    title: `${type?.name ?? 'Job'} report`,
    subtitle: [
      job.followUpOf && 'Follow-up visit',
      job.status === 'draft' && 'Draft',
    ]
      .filter(Boolean)
      .join(' · '),
    sections: Object.entries(sections)
      .map(([title, rows]) => ({
        title,
        rows: rows
          .map(([label, value]): ReportRow => [label, value.trim()])
          .filter(([, value]) => value),
      }))
      .filter(({ rows }) => rows.length > 0),
    reference: `Job ${job.id}`,
  };
}
