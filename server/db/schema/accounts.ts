import type {
  Membership,
  NotificationSettings,
  Plan,
  User,
} from '@pestwatch/contract';
import type { Generated } from 'kysely';
import type { Json } from '../columns';

export interface UserTable {
  id: string;
  authId: string;
  role: User['role'];
  name: string;
  email: string;
  emailConfirmed: Generated<boolean>;
  /** Signed up on a server that sends mail, and has not entered the code. Such an account holds nothing of its own. */
  mustConfirmEmail: Generated<boolean>;
  phone: string | null;
  licenceNo: string | null;
  passwordHash: string;
  notificationSettings: Json<Partial<NotificationSettings>>;
  createdAt: string;
}

export interface SessionTable {
  /** The token's hash. The token itself is never stored. */
  id: string;
  userId: string;
  pushToken: string | null;
  lastUsedAt: string;
}

export interface PasswordResetTable {
  codeHash: string;
  userId: string;
  expiresAt: string;
}

export interface EmailCodeTable extends PasswordResetTable {
  /** The address that the code was mailed to, and that it confirms. */
  email: string;
}

export interface ThrottleTable {
  key: string;
  tries: number;
  endsAt: string;
}

export interface BusinessTable {
  id: string;
  name: string;
  licenceNo: string;
  phone: string;
  logoId: string | null;
  centerLat: number;
  centerLng: number;
  serviceRadiusKm: number;
  timeZone: string;
  /** As last set. `planInForce` says whether it has lapsed. */
  plan: Plan;
  planExpiresAt: string | null;
  closedAt: string | null;
  createdAt: string;
}

export interface MembershipTable extends Membership {
  hasLeft: Generated<boolean>;
  createdAt: string;
  updatedAt: string;
}

export interface InviteTable {
  id: string;
  code: string;
  businessId: string;
  email: string;
  expiresAt: string;
  usedBy: string | null;
  createdAt: string;
}

/** How many jobs a business had published in a month, when its owner closed it or handed it over. */
export interface AllowanceUseTable {
  userId: string;
  /** `YYYY-MM`, in that business's time zone. */
  month: string;
  businessId: string;
  published: number;
}

export interface AccountTables {
  users: UserTable;
  sessions: SessionTable;
  passwordResets: PasswordResetTable;
  emailCodes: EmailCodeTable;
  throttles: ThrottleTable;
  businesses: BusinessTable;
  memberships: MembershipTable;
  invites: InviteTable;
  allowanceUse: AllowanceUseTable;
}
