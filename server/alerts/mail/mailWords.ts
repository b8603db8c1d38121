import { CATALOGUE, formatDay, pestName, visitTime } from '@pestwatch/contract';
import type {
  Alert,
  MailedKind,
  MembershipChange,
  RequestMove,
} from '@pestwatch/contract';

export interface MailWords {
  title: string;
  body: string;
}

/** What each kind's mail is about, as in "mail about ...". */
export const TOPICS: Record<MailedKind, string> = {
  infestation: 'pest reports near your properties',
  request: 'inspection requests',
  membership: 'changes of role',
  moderation: 'hidden reports',
};

const SEVERITY_NAMES = { low: 'Low', medium: 'Medium', high: 'High' };

const sentences = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

function infestationWords(alert: Alert<'infestation'>): MailWords {
  // A withdrawn alert is never mailed.
  const job = alert.job!;
  const away =
    alert.distanceKm === null ? '' : `about ${alert.distanceKm} km away `;
  return {
    title: `${pestName(CATALOGUE, job)} near ${alert.propertyLabel}`,
    body: sentences(
      alert.corrected && 'Corrected report.',
      `${SEVERITY_NAMES[job.severity]} severity, ${away}in ${job.suburb}.`,
      `Reported by ${job.company.name}, job date ${formatDay(job.jobDate)}.`,
    ),
  };
}

function requestWords(move: RequestMove): MailWords {
  const { status, otherParty: party, scheduledAt, note } = move;
  const when = scheduledAt && visitTime(scheduledAt, move.timeZone ?? 'UTC');
  const happened = {
    pending: `${party} has asked for an inspection.`,
    accepted: `${party} will inspect on ${when}.`,
    declined: `${party} has declined your request.`,
    completed: `${party} has marked the inspection as completed.`,
    cancelled: party
      ? `${party} has cancelled.`
      : `A resident deleted their account, so ${when ? `the inspection on ${when}` : 'their request'} is off.`,
  };
  const title = move.rescheduled
    ? 'Inspection moved to a new time'
    : `Inspection ${status}`;
  return {
    title: status === 'pending' ? 'New inspection request' : title,
    body: sentences(happened[status], note && `Their note: “${note}”`),
  };
}

function membershipWords(membership: MembershipChange): MailWords {
  const { change, businessName: business, memberName } = membership;
  // prettier-ignore
  const words: Record<typeof change, [title: string, body: string]> = {
    deactivated: [`You were deactivated at ${business}`, 'You no longer have access to its jobs and requests. Your account and properties stay.'],
    reactivated: [`You are back at ${business}`, 'You can report its jobs again.'],
    madeOwner: [`You now own ${business}`, 'Its team, plan and inspection requests are yours to manage.'],
    noLongerOwner: [`You no longer own ${business}`, 'You stay on its team as an inspector.'],
    businessClosed: [`${business} has closed`, 'Your membership has ended. Your account and properties stay.'],
    left: [`You left ${business}`, 'You can join a business with a new invite.'],
    inspectorLeft: [`${memberName ?? 'A former member'} left ${business}`, 'Their jobs stay with the business, and their seat is free.'],
  };
  const [title, body] = words[change];
  return { title, body };
}

/** A mail says no more than its alert does in the app. */
export function mailWords(alert: Alert<MailedKind>): MailWords {
  switch (alert.kind) {
    case 'infestation':
      return infestationWords(alert);
    case 'request':
      return requestWords(alert.request);
    case 'membership':
      return membershipWords(alert.membership);
    case 'moderation': {
      const { hiddenReason, suburb, jobDate } = alert.moderation;
      return {
        title: 'An editor hid your report',
        body: sentences(
          `${pestName(CATALOGUE, alert.moderation)} in ${suburb}, job date ${formatDay(jobDate)}.`,
          `Reason: ${hiddenReason}`,
        ),
      };
    }
  }
}
