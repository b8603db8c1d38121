import type { Business } from '@pestwatch/contract';
import { planInForce } from './plan';
import type { BusinessTable } from '../db/schema/accounts';
import { API_PREFIX } from '../http/routes';

export const logoUrl = ({
  logoId,
}: Pick<BusinessTable, 'logoId'>): string | null =>
  logoId && `${API_PREFIX}/logos/${logoId}`;

export const toBusiness = (row: BusinessTable, now: Date): Business => ({
  ...row,
  logoUrl: logoUrl(row),
  plan: planInForce(row, now),
});
