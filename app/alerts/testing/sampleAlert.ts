import type { Alert, AlertReply } from '@pestwatch/contract';

const START = Date.parse('2027-03-15T02:00:00Z');

/** An unread termite alert, dated that many minutes after a fixed start. */
export function sampleAlert(
  id: string,
  minute = 0,
  fields: Partial<Omit<AlertReply, 'kind'>> & { kind?: string } = {},
): Alert {
  return {
    id,
    userId: 'resident',
    kind: 'infestation',
    read: false,
    withdrawn: false,
    createdAt: new Date(START + minute * 60_000).toISOString(),
    jobId: 'job',
    job: {
      id: 'job',
      type: 'termite',
      species: 'coptotermes-acinaciformis',
      severity: 'high',
      jobDate: '2027-03-14',
      gridLat: -27.45,
      gridLng: 153,
      suburb: 'Red Hill',
      company: { id: 'company', name: 'Sample Pest Control', closed: false },
    },
    propertyId: 'home',
    propertyLabel: 'Home',
    distanceKm: 1,
    requestId: null,
    request: null,
    articleId: null,
    articleTitle: null,
    ...fields,
  } as Alert;
}
