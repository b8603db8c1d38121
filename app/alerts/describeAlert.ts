import type { Alert, PublicJob } from '@pestwatch/contract';
import i18n from '../locales';
import { formatDay, formatInstant } from '../locales/dates';

export type PestName = (job: PublicJob) => string;

export interface AlertWords {
  title: string;
  body: string;
}

/** Picks a string's `_moved` form for an alert whose property and job are no longer near each other. */
export const distanceWords = ({
  distanceKm,
}: Alert): { distance: number | null; context?: 'moved' } => ({
  distance: distanceKm,
  context: distanceKm === null ? 'moved' : undefined,
});

/** One wording for a banner and for the row in the centre. */
export function describeAlert(alert: Alert, pestName: PestName): AlertWords {
  const t = i18n.getFixedT(null, ['alerts', 'common']);
  const { job, request } = alert;
  const property = alert.propertyLabel;

  if (job) {
    return {
      title: t('infestation.title', { pest: pestName(job), property }),
      body: t('infestation.body', {
        severity: t(`common:severity.${job.severity}`),
        ...distanceWords(alert),
        suburb: job.suburb,
        company: job.company.name,
        date: formatDay(job.jobDate),
      }),
    };
  }
  if (alert.withdrawn) {
    return {
      title: t('withdrawn.title', { property }),
      body: t('withdrawn.body'),
    };
  }
  if (request) {
    const { status, otherParty, scheduledAt } = request;
    return {
      title: t(`request.${status}`),
      body:
        status === 'accepted' && scheduledAt
          ? t('request.scheduled', {
              party: otherParty,
              when: formatInstant(scheduledAt),
            })
          : otherParty,
    };
  }
  return { title: alert.articleTitle ?? '', body: t('news.body') };
}
