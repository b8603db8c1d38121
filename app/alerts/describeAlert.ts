import type { Alert, PublicJob, RequestMove } from '@pestwatch/contract';
import i18n from '../locales';
import { formatDay, formatVisit } from '../locales/dates';

export type PestName = (pest: Pick<PublicJob, 'type' | 'species'>) => string;

export interface AlertWords {
  title: string;
  body: string;
}

const t = i18n.getFixedT(null, ['alerts', 'common']);

const joined = (parts: unknown[], separator: string): string =>
  parts.filter(Boolean).join(separator);

/** Picks a string's `_moved` form for an alert whose property and job are no longer near each other. */
export const distanceWords = ({
  distanceKm,
}: Alert<'infestation'>): { distance: number | null; context?: 'moved' } => ({
  distance: distanceKm,
  context: distanceKm === null ? 'moved' : undefined,
});

function describeInfestation(
  alert: Alert<'infestation'>,
  pestName: PestName,
): AlertWords {
  const { job, propertyLabel: property } = alert;
  if (!job) {
    return {
      title: t('withdrawn.title', { property }),
      body: t('withdrawn.body'),
    };
  }
  const title = t('infestation.title', { pest: pestName(job), property });
  return {
    title: alert.corrected ? t('corrected.prefix', { text: title }) : title,
    body: t('infestation.body', {
      severity: t(`common:severity.${job.severity}`),
      ...distanceWords(alert),
      suburb: job.suburb,
      company: job.company.name,
      date: formatDay(job.jobDate),
    }),
  };
}

function describeRequest(move: RequestMove): AlertWords {
  const { status, currentStatus, otherParty: party, scheduledAt, note } = move;
  const title = t(`request.${move.rescheduled ? 'rescheduled' : status}`);
  const when = scheduledAt && formatVisit(scheduledAt, move.timeZone);
  if (!party) {
    const body = when
      ? t('request.visitOff', { when })
      : t('request.requestOff');
    return { title, body };
  }
  const parts = [
    status === 'cancelled' ? t('request.cancelledBy', { party }) : party,
    status === 'accepted' && when,
    note && t('request.note', { note }),
    currentStatus &&
      currentStatus !== 'pending' &&
      currentStatus !== status &&
      t(`request.since.${currentStatus}`),
  ];
  return { title, body: joined(parts, ' · ') };
}

/** One wording for a banner and for the row in the centre. */
export function describeAlert(alert: Alert, pestName: PestName): AlertWords {
  switch (alert.kind) {
    case 'infestation':
      return describeInfestation(alert, pestName);
    case 'request':
      return describeRequest(alert.request);
    case 'membership': {
      const { change, businessName: business, memberName } = alert.membership;
      const member = memberName ?? t('membership.formerMember');
      return {
        title: t(`membership.${change}.title`, { business, member }),
        body: t(`membership.${change}.body`),
      };
    }
    case 'moderation': {
      const { hiddenReason: reason, suburb, jobDate } = alert.moderation;
      const pest = pestName(alert.moderation);
      return {
        title: t('moderation.title'),
        body: t('moderation.body', {
          pest,
          suburb,
          date: formatDay(jobDate),
          reason,
        }),
      };
    }
    case 'news':
      return alert.articleTitle === null
        ? { title: t('news.removed'), body: '' }
        : { title: alert.articleTitle, body: t('news.body') };
    default:
      // Only a newer server's kind gets here.
      alert satisfies never;
      return { title: t('unknown.title'), body: t('unknown.body') };
  }
}
