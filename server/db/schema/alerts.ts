import type { Alert, Property } from '@pestwatch/contract';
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

export interface AlertTable {
  id: string;
  userId: string;
  kind: Alert['kind'];
  read: Generated<boolean>;
  createdAt: string;
  jobId: string | null;
  propertyId: string | null;
  requestId: string | null;
  /** The move as it was then, since the request moves on. */
  request: ColumnType<Alert['request'], string | null, never>;
  articleId: string | null;
}

export interface AlertTables {
  properties: PropertyTable;
  alerts: AlertTable;
}
