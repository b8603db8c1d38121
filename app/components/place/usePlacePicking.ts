import { withinKm, type Place, type Point } from '@pestwatch/contract';
import { useState } from 'react';
import type { PickedPlace, PointSource, SourcedPoint } from './pickedPlace';
import { useSuggestions, type Suggestions } from './useSuggestions';

/** A fix that may be further out than the smallest alarm reaches needs confirming. */
const ROUGHEST_FIX_M = 500;
const SAME_SUBURB_KM = 10;

/** What the user last did. It describes the value only while the value is still as it left it. */
interface Step {
  value: PickedPlace;
  typing?: boolean;
  source?: PointSource;
  unconfirmed?: SourcedPoint;
  earlierPin?: Point;
}

export interface PlacePicking {
  suggestions: Suggestions;
  typing: boolean;
  source: PointSource;
  /** The best guess while there is no point. It is never handed out by itself. */
  unconfirmed: SourcedPoint | undefined;
  /** The point from before the address was changed, which the user may keep. */
  earlierPin: Point | undefined;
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
  const suggestions = useSuggestions(
    value.point || step.unconfirmed ? '' : value.address,
  );
  const [best] = suggestions.places;
  const earlierPin = value.point ?? step.earlierPin;

  function take(next: Step): void {
    setLastStep(next);
    onChange(next.value);
  }

  function settle(address: string, { point, source }: SourcedPoint): void {
    const isRough =
      source.kind === 'suburb' ||
      (source.kind === 'position' && source.accuracyM > ROUGHEST_FIX_M);
    if (suburbIsEnough || !isRough) {
      return take({ value: { address, point }, source });
    }
    take({
      value: { address, point: null },
      unconfirmed: { point, source },
      earlierPin:
        earlierPin && withinKm(earlierPin, point, SAME_SUBURB_KM)
          ? earlierPin
          : undefined,
    });
  }

  const { areCoordinates } = suggestions;
  return {
    suggestions,
    // A house that was typed earlier and never chosen is offered again.
    typing: step.typing ?? (!!best && best.precision !== 'suburb'),
    source: step.source ?? { kind: 'pin' },
    unconfirmed: step.unconfirmed ?? (best && sourcedPlace(best)),
    earlierPin: step.earlierPin,
    type: address =>
      take({ value: { address, point: null }, typing: true, earlierPin }),
    pick: place =>
      settle(place.address, {
        ...sourcedPlace(place),
        ...(areCoordinates && { source: { kind: 'coordinates' } }),
      }),
    setPoint: sourced => settle(areCoordinates ? '' : value.address, sourced),
  };
}
