import type {
  AlertKind,
  MembershipChange,
  ModerationChange,
  Property,
  RequestMove,
} from '@pestwatch/contract';
import type { ColumnType, Generated } from 'kysely';

export interface PropertyTable {
  id: string;
  userId: string;
  label: string;
  address: string;
  lat: number;
  lng: number;
  radiusKm: Property['radiusKm'];
  /** Derived from `lat` and `radiusKm`, for the index that matching reads. */
  latBand: number;
  /** A JSON array kept as text, so that matching can search it inside the index. */
  types: string;
  alarmOn: boolean;
  createdAt: string;
}

/** JSON that only one kind of alert has, and that never changes. */
type Snapshot<Value> = ColumnType<Value | null, string | null, never>;

export interface AlertTable {
  id: string;
  userId: string;
  kind: AlertKind;
  read: Generated<boolean>;
  createdAt: string;
  jobId: string | null;
  propertyId: string | null;
  requestId: string | null;
  /** The move as it was then, since the request moves on. */
  request: Snapshot<Omit<RequestMove, 'currentStatus'>>;
  membership: Snapshot<Omit<MembershipChange, 'memberName'>>;
  /** The inspector who left. Their name is not copied, so that it goes with their account. */
  memberId: string | null;
  moderation: Snapshot<ModerationChange>;
  /** Only in news alerts from the first release. */
  articleId: string | null;
  /** When to mail it. Null once no mail is owed. */
  mailDueAt: string | null;
}

/** A job as it was when it set off alarms, to tell later whether it was corrected. */
export interface AlertedJobTable {
  jobId: string;
  type: string | null;
  species: string | null;
  cell: number | null;
}

/** One row for all who are alerted to an article. */
export interface NewsAlertTable {
  id: string;
  articleId: string;
  authorId: string;
  createdAt: string;
}

export interface NewsReadTable {
  userId: string;
  alertId: string;
}

/** The state of one person's alert mail. */
export interface MailboxTable {
  userId: string;
  unsubscribeToken: string;
  /** Until then, one process alone may mail this person. */
  leasedUntil: string | null;
  /** When infestation alerts were last mailed. */
  lastDigestAt: string | null;
  /** Temporary refusals in a row. */
  deferrals: Generated<number>;
  /** The address that refused mail for good. It stops mattering when the person changes theirs. */
  refusedEmail: string | null;
}

export interface AlertTables {
  properties: PropertyTable;
  alerts: AlertTable;
  alertedJobs: AlertedJobTable;
  mailboxes: MailboxTable;
  newsAlerts: NewsAlertTable;
  newsReads: NewsReadTable;
}
