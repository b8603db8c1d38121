import { withinKm, type Place, type Point } from '@pestwatch/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../controls';
import {
  farFromAddress,
  placesNamedIn,
  type FarFromAddress,
  type NamedPlace,
} from './farFromAddress';
import type {
  EarlierPlace,
  PickedPlace,
  PointSource,
  SourcedPoint,
} from './pickedPlace';
import { useSuggestions, type Suggestions } from './useSuggestions';

/** A fix that may be further out than the smallest alarm reaches needs confirming. */
const ROUGHEST_FIX_M = 500;
const SAME_SUBURB_KM = 10;
/** These points came from the address, so they are dropped when it changes. */
const LOOKED_UP: PointSource['kind'][] = [
  'address',
  'street',
  'suburb',
  'earlier',
];

/** The user's last action. It is forgotten when the form changes the value by itself. */
interface Step {
  value: PickedPlace;
  typing?: boolean;
  source?: PointSource;
  /** The suggestion that the address came from. */
  picked?: NamedPlace;
  unconfirmed?: SourcedPoint;
  droppedPin?: Point;
  pinStayed?: boolean;
}

interface Options {
  /** Picking a suburb sets its centre as the point. */
  suburbIsEnough: boolean;
  /** The user may choose a suburb's centre as a rough point. */
  allowsCentre: boolean;
}

export interface PlacePicking {
  suggestions: Suggestions;
  typing: boolean;
  source: PointSource;
  /** A point too rough to be used until the user confirms it. */
  unconfirmed: SourcedPoint | undefined;
  /** The pin that a change of address removed. The user may keep it. */
  droppedPin: Point | undefined;
  /** The address changed and the pin did not. */
  pinStayed: boolean;
  far: FarFromAddress | null;
  type: (address: string) => void;
  pick: (place: Place) => void;
  pickEarlier: (place: EarlierPlace) => void;
  /** Takes an address and leaves the pin where it is. */
  nameThePin: (place: Place) => void;
  /** Asks first when the point is far from the address. */
  setPoint: (sourced: SourcedPoint) => Promise<void>;
  /** Takes a point that the user has just been warned about. */
  acceptPoint: (sourced: SourcedPoint) => void;
}

const isSamePoint = (a: Point | null, b: Point | null): boolean =>
  a?.lat === b?.lat && a?.lng === b?.lng;

const sourcedPlace = ({ lat, lng, precision }: Place): SourcedPoint => ({
  point: { lat, lng },
  source: { kind: precision },
});

/** The rules of choosing a place: what counts as a point, and what has to be asked again. */
export function usePlacePicking(
  value: PickedPlace,
  onChange: (next: PickedPlace) => void,
  { suburbIsEnough, allowsCentre }: Options,
): PlacePicking {
  const { t } = useTranslation('places');
  const [lastStep, setLastStep] = useState<Step>({ value });
  const isCurrent =
    lastStep.value.address === value.address &&
    isSamePoint(lastStep.value.point, value.point);
  const step: Step = isCurrent ? lastStep : { value };
  const { picked } = step;
  const suggestions = useSuggestions(picked ? '' : value.address);
  const { places, areCoordinates } = suggestions;
  const isChosen = !step.typing && (value.point ?? step.unconfirmed);
  const best = isChosen ? undefined : places[0];
  const named = picked ? [picked] : placesNamedIn(value.address, places);

  // A saved point does not say where it came from. Unless it is a suburb's centre, it may have been taken on site.
  const isCentre = named.some(
    place => place.precision === 'suburb' && isSamePoint(place, value.point),
  );
  const source = step.source ?? { kind: isCentre ? 'suburb' : 'pin' };

  const farFrom = (point: Point | null): FarFromAddress | null =>
    point && !suburbIsEnough ? farFromAddress(point, named) : null;

  function take(next: Step): void {
    setLastStep(next);
    onChange(next.value);
  }

  // Making an alarm smaller takes back the centre that only a large one may use.
  useEffect(() => {
    const { address, point } = value;
    if (point && step.source?.kind === 'suburb' && !allowsCentre) {
      const unconfirmed = { point, source };
      take({ value: { address, point: null }, picked, unconfirmed });
    }
  });

  /** The step for a new address that comes without a point. */
  function withAddress(address: string, keepsPin: boolean): Step {
    return keepsPin && value.point
      ? { value: { address, point: value.point }, source, pinStayed: true }
      : {
          value: { address, point: null },
          droppedPin: value.point ?? step.droppedPin,
        };
  }

  function withPoint(address: string, next: SourcedPoint): Step {
    if (!needsConfirming(next)) {
      return { value: { address, point: next.point }, source: next.source };
    }
    const agrees =
      !!value.point && withinKm(value.point, next.point, SAME_SUBURB_KM);
    const keepsPin = agrees && source.kind !== 'suburb';
    return { ...withAddress(address, keepsPin), unconfirmed: next };
  }

  const needsConfirming = ({ source: from }: SourcedPoint): boolean =>
    !suburbIsEnough &&
    (from.kind === 'suburb' ||
      (from.kind === 'position' && from.accuracyM > ROUGHEST_FIX_M));

  async function setPoint(next: SourcedPoint): Promise<void> {
    const far = needsConfirming(next) ? null : farFrom(next.point);
    const agreed =
      !far ||
      (await confirm({
        title: t('far.title'),
        message: t('far.question', { ...far }),
        confirmLabel: t('far.confirm'),
      }));
    if (!agreed) return;
    take({ ...withPoint(areCoordinates ? '' : value.address, next), picked });
  }

  return {
    suggestions,
    // A house that was typed earlier and never chosen is offered again.
    typing: step.typing ?? (!!best && best.precision !== 'suburb'),
    source,
    unconfirmed: step.unconfirmed ?? (best && sourcedPlace(best)),
    droppedPin: step.droppedPin,
    pinStayed: !!step.pinStayed,
    far: step.typing && suggestions.busy ? null : farFrom(value.point),
    type: address =>
      take({
        ...withAddress(address, !LOOKED_UP.includes(source.kind)),
        typing: true,
      }),
    pick(place) {
      const next = sourcedPlace(place);
      take(
        areCoordinates
          ? withPoint('', { ...next, source: { kind: 'coordinates' } })
          : { ...withPoint(place.address, next), picked: place },
      );
    },
    pickEarlier: ({ address, point }) =>
      take({
        value: { address, point },
        source: { kind: 'earlier' },
        picked: { ...point, label: address, precision: 'address' },
      }),
    nameThePin: place =>
      take({
        value: { ...value, address: place.address },
        source,
        picked: place,
      }),
    setPoint,
    acceptPoint: next =>
      take({
        value: { ...value, point: next.point },
        source: next.source,
        picked,
      }),
  };
}
