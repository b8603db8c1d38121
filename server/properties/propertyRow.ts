import type { Property, PropertyFields } from '@pestwatch/contract';
import { latBandOf } from '../alerts/alarmWindows';
import type { PropertyTable } from '../db/schema/alerts';

export type PropertyColumns = Omit<
  PropertyTable,
  'id' | 'userId' | 'createdAt'
>;

export function propertyColumns(fields: PropertyFields): PropertyColumns {
  const { label, address = '', lat, lng, radiusKm, types, alarmOn } = fields;
  return {
    label,
    address,
    lat,
    lng,
    radiusKm,
    latBand: latBandOf(lat, radiusKm),
    types: JSON.stringify([...new Set(types)]),
    alarmOn,
  };
}

export function toProperty(row: PropertyTable): Property {
  const { latBand, createdAt, types, ...fields } = row;
  return { ...fields, types: JSON.parse(types) };
}
