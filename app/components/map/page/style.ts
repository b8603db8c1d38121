import {
  CenteredTextSymbolizer,
  exp,
  type Feature,
  GeomType,
  type LabelRule,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  Padding,
  type PaintRule,
  PolygonSymbolizer,
} from 'protomaps-leaflet';

export const LIGHT = {
  land: '#f1f1ee',
  water: '#bcd9ea',
  park: '#d9e9d4',
  building: '#dcdbd6',
  buildingEdge: '#c6c5bf',
  road: '#ffffff',
  roadEdge: '#d2d1cc',
  label: '#55565a',
  ink: '#000000',
  paper: '#ffffff',
};
export type MapColours = typeof LIGHT;

export const DARK: MapColours = {
  land: '#1b1a1b',
  water: '#0f2635',
  park: '#18271b',
  building: '#2b2a2c',
  buildingEdge: '#3b3a3d',
  road: '#414144',
  roadEdge: '#141414',
  label: '#b9b9bd',
  ink: '#ffffff',
  paper: '#000000',
};

type Filter = (zoom: number, feature: Feature) => boolean;

const ofKind =
  (...kinds: string[]): Filter =>
  (_zoom, { props }) =>
    kinds.includes(String(props.kind));

const isArea: Filter = (_zoom, { geomType }) => geomType === GeomType.Polygon;

const GREEN_KINDS =
  'park national_park nature_reserve protected_area forest wood grass golf_course pitch cemetery wetland scrub';

/** Each kind of road, with its width in pixels where it first shows and at zoom 19. */
const ROADS = [
  { kinds: ['path', 'other'], from: 15, widths: [0.5, 4] },
  { kinds: ['minor_road'], from: 13, widths: [0.6, 22] },
  { kinds: ['major_road'], from: 9, widths: [0.8, 30] },
  { kinds: ['highway'], from: 6, widths: [1, 36] },
];

function roadRules(color: string, extraWidth: number): PaintRule[] {
  return ROADS.map(({ kinds, from, widths: [first = 0, last = 0] }) => {
    const widthAt = exp(1.5, [
      [from, first],
      [19, last],
    ]);
    return {
      dataLayer: 'roads',
      minzoom: from,
      filter: ofKind(...kinds),
      symbolizer: new LineSymbolizer({
        color,
        width: zoom => widthAt(zoom) + extraWidth,
        lineCap: 'round',
        lineJoin: 'round',
      }),
    };
  });
}

export const paintRules = (colours: MapColours): PaintRule[] => [
  {
    dataLayer: 'landuse',
    filter: ofKind(...GREEN_KINDS.split(' ')),
    symbolizer: new PolygonSymbolizer({ fill: colours.park }),
  },
  {
    dataLayer: 'water',
    filter: isArea,
    symbolizer: new PolygonSymbolizer({ fill: colours.water }),
  },
  {
    dataLayer: 'water',
    filter: (_zoom, { geomType }) => geomType === GeomType.Line,
    symbolizer: new LineSymbolizer({ color: colours.water, width: 1.5 }),
  },
  {
    dataLayer: 'buildings',
    filter: isArea,
    symbolizer: new PolygonSymbolizer({
      fill: colours.building,
      stroke: colours.buildingEdge,
      width: 0.5,
    }),
  },
  {
    dataLayer: 'roads',
    filter: ofKind('rail'),
    symbolizer: new LineSymbolizer({ color: colours.buildingEdge, width: 1 }),
  },
  ...roadRules(colours.roadEdge, 1.2),
  ...roadRules(colours.road, 0),
];

const fontOf = (px: number): string => `${px}px Poppins, system-ui, sans-serif`;

const PLACE_GAP_PX = 9;
const CITY_POPULATION = 100_000;

/** Earlier rules win where labels would overlap. */
export function labelRules(colours: MapColours): LabelRule[] {
  const text = {
    labelProps: ['name:en', 'name'],
    fill: colours.label,
    stroke: colours.land,
    width: 2,
    font: fontOf(12),
  };
  const roadName = new LineLabelSymbolizer({
    ...text,
    position: LineLabelPlacement.Center,
  });
  return [
    {
      dataLayer: 'places',
      filter: ofKind('locality', 'macrohood', 'neighbourhood'),
      sort: (a, b) => Number(b.population ?? 0) - Number(a.population ?? 0),
      symbolizer: new Padding(
        PLACE_GAP_PX,
        new CenteredTextSymbolizer({
          ...text,
          lineHeight: 1.2,
          font: (_zoom, feature) =>
            Number(feature?.props.population) >= CITY_POPULATION
              ? fontOf(15)
              : fontOf(12),
        }),
      ),
    },
    {
      dataLayer: 'roads',
      minzoom: 14,
      filter: ofKind('highway', 'major_road'),
      symbolizer: roadName,
    },
    {
      dataLayer: 'roads',
      minzoom: 16,
      filter: ofKind('minor_road'),
      symbolizer: roadName,
    },
    {
      dataLayer: 'buildings',
      minzoom: 18,
      filter: ofKind('address'),
      symbolizer: new CenteredTextSymbolizer({
        ...text,
        width: 0,
        labelProps: ['addr_housenumber'],
      }),
    },
  ];
}
