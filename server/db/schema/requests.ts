import type { InspectionRequest, RequestStatus } from '@pestwatch/contract';
import type { Generated } from 'kysely';
import type { Json } from '../columns';

export interface InspectionRequestTable {
  id: string;
  residentId: string;
  businessId: string;
  propertyId: string | null;
  /** A copy, because consent covers the place as it was and not wherever the property moves. */
  property: Json<InspectionRequest['property']>;
  message: string;
  preferredDates: Json<string[]>;
  contactConsent: boolean;
  status: RequestStatus;
  scheduledAt: string | null;
  note: Generated<string>;
  /** Null when the resident's profile gives it. */
  phone: string | null;
  version: Generated<number>;
  createdAt: string;
}

export interface RequestTables {
  inspectionRequests: InspectionRequestTable;
}
