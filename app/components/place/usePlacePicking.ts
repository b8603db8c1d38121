import { withinKm, type Place, type Point } from '@pestwatch/contract';
import { useState } from 'react';
import type { PickedPlace, PointSource, SourcedPoint } from './pickedPlace';
import { useSuggestions, type Suggestions } from './useSuggestions';

/** A fix that may be further out than the smallest alarm reaches needs confirming. */
const ROUGHEST_FIX_M = 500;
const SAME_SUBURB_KM = 10;
/** These points stand for an address, so they go when it changes. */
const LOOKED_UP: PointSource['kind'][] = ['address', 'street', 'suburb'];
/** A saved point does not say where it came from, and may have been taken on site. */
const SAVED: PointSource = { kind: 'pin' };

/** What the user last did. It describes the value only while the value is still as it left it. */
interface Step {
  value: PickedPlace;
  typing?: boolean;
  source?: PointSource;
  unconfirmed?: SourcedPoint;
  earlierPin?: Point;
  pinStayed?: boolean;
}

export interface PlacePicking {
  suggestions: Suggestions;
  typing: boolean;
  source: PointSource;
  /** A guess too rough to be the point. It is never handed out by itself. */
  unconfirmed: SourcedPoint | undefined;
  /** The point that a change took away, which the user may have back. */
  earlierPin: Point | undefined;
  /** The point outlived a change, which the user has to be told. */
  pinStayed: boolean;
  type: (address: string) => void;
  pick: (place: Place) => void;
  setPoint: (sourced: SourcedPoint) => void;
}

const isSame = (a: PickedPlace, b: PickedPlace): boolean =>
  a.address === b.address &&
  a.point?.lat === b.point?.lat &&
  a.point?.lng === b.point?.lng;

const sourcedPlace = ({ lat, lng, precision }: Place): SourcedPoint => ({
  point: { lat, lng },
  source: { kind: precision },
});

/** The rules of choosing a place: what counts as a point, and what has to be asked again. */
export function usePlacePicking(
  value: PickedPlace,
  onChange: (next: PickedPlace) => void,
  suburbIsEnough: boolean,
): PlacePicking {
  const [lastStep, setLastStep] = useState<Step>({ value });
  const step = isSame(lastStep.value, value) ? lastStep : { value };
  const isSettled = !step.typing && (value.point ?? step.unconfirmed);
  const suggestions = useSuggestions(isSettled ? '' : value.address);
  const [best] = suggestions.places;
  const heldSource = step.source ?? SAVED;

  function take(next: Step): void {
    setLastStep(next);
    onChange(next.value);
  }

  /** The next step of a change that brings no point of its own. */
  function withAddress(address: string, keepsPin: boolean): Step {
    return keepsPin && value.point
      ? {
          value: { address, point: value.point },
          source: heldSource,
          pinStayed: true,
        }
      : {
          value: { address, point: null },
          earlierPin: value.point ?? step.earlierPin,
        };
  }

  function settle(address: string, { point, source }: SourcedPoint): void {
    const isRough =
      source.kind === 'suburb' ||
      (source.kind === 'position' && source.accuracyM > ROUGHEST_FIX_M);
    if (suburbIsEnough || !isRough) {
      return take({ value: { address, point }, source });
    }
    const agrees =
      !!value.point && withinKm(value.point, point, SAME_SUBURB_KM);
    take({ ...withAddress(address, agrees), unconfirmed: { point, source } });
  }

  const { areCoordinates } = suggestions;
  return {
    suggestions,
    // A house that was typed earlier and never chosen is offered again.
    typing: step.typing ?? (!!best && best.precision !== 'suburb'),
    source: heldSource,
    unconfirmed: step.unconfirmed ?? (best && sourcedPlace(best)),
    earlierPin: step.earlierPin,
    pinStayed: !!step.pinStayed,
    type: address =>
      take({
        ...withAddress(address, !LOOKED_UP.includes(heldSource.kind)),
        typing: true,
      }),
    pick: place =>
      settle(place.address, {
        ...sourcedPlace(place),
        ...(areCoordinates && { source: { kind: 'coordinates' } }),
      }),
    setPoint: sourced => settle(areCoordinates ? '' : value.address, sourced),
  };
}
