import { useMemo, useState, type ReactElement } from 'react';
import type { PickedPlace } from '../place/pickedPlace';
import PlacePicker from '../place/PlacePicker';
import { useEditReport, useReport } from './reportContext';
import { useEarlierPlaces } from './useEarlierPlaces';

export default function PlaceField(): ReactElement {
  const edit = useEditReport();
  const { type, address, lat, lng, error } = useReport((fields, problems) => ({
    type: fields.type,
    address: fields.address,
    lat: fields.lat,
    lng: fields.lng,
    error: problems.address ?? problems.lat ?? problems.lng,
  }));
  const point = useMemo(
    () => (lat === null || lng === null ? null : { lat, lng }),
    [lat, lng],
  );

  // An address that the form opened with is not looked up.
  const [opened] = useState(address);
  const earlierPlaces = useEarlierPlaces(address === opened ? '' : address);

  function change(place: PickedPlace): void {
    edit({
      address: place.address,
      lat: place.point?.lat ?? null,
      lng: place.point?.lng ?? null,
    });
  }

  return (
    <PlacePicker
      value={{ address, point }}
      type={type}
      error={error}
      earlierPlaces={earlierPlaces}
      onChange={change}
    />
  );
}
