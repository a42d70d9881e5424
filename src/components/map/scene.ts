import { getBounds, getBoundsOfDistance } from 'geolib';
import type { Point, ProjectPlace } from '@domain/geo';

export type PinLook =
  | { kind: 'person'; name: string; caption?: string; faded?: boolean }
  | { kind: 'cluster'; count: number; alert: boolean }
  | { kind: 'stop'; number: number }
  | { kind: 'start' | 'me' }
  | { kind: 'site'; name: string; cramped: boolean };

export interface MapPin extends Point {
  id: string;
  look: PinLook;
  label?: string;
  onPress?: () => void;
}

export interface Area extends Point {
  radiusM?: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

/** Zoom is that of 512-pixel tiles. */
export interface Viewport {
  zoom: number;
  bounds: Bounds;
}

export interface MapLine {
  points: Point[];
  guessed: boolean;
}

/** What each platform's map draws. */
export interface Scene {
  /** The map moves to these whenever they are a new array. */
  bounds: Bounds;
  padding: number;
  circles: (Required<Area> & { id: string; kind: 'site' | 'accuracy' })[];
  lines: MapLine[];
  pins: MapPin[];
  interactive: boolean;
  onViewport: (viewport: Viewport) => void;
  onPick?: (place: Point) => void;
}

export const INDONESIA: Bounds = [95, -11, 141, 6];
export const TILE_SIZE = 512;

const CLOSEST_VIEW_M = 80;
const EQUATOR_M = 40_075_017;

export const metresPerPixel = (zoom: number) => EQUATOR_M / TILE_SIZE / 2 ** zoom;

export function boundsAround(areas: Area[]): Bounds {
  if (areas.length === 0) return INDONESIA;
  const corners = areas.flatMap((area) =>
    getBoundsOfDistance(area, Math.max(area.radiusM ?? 0, CLOSEST_VIEW_M)),
  );
  const { minLng, minLat, maxLng, maxLat } = getBounds(corners);
  return [minLng, minLat, maxLng, maxLat];
}

export const cornersOf = ([west, south, east, north]: Bounds): Point[] => [
  { lng: west, lat: south },
  { lng: east, lat: north },
];

export const showsAll = ({ bounds: [west, south, east, north] }: Viewport, points: Point[]) =>
  points.every(({ lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north);

export function viewportOf(bounds: Bounds, widthPx: number): Viewport {
  const [west, , east] = bounds;
  return { bounds, zoom: Math.log2((360 * widthPx) / TILE_SIZE / (east - west)) };
}

/** The bounds widened to fill a view. Near the equator a degree is as long either way. */
export function fitted(
  [west, south, east, north]: Bounds,
  width: number,
  height: number,
  padding: number,
): Bounds {
  const room = (side: number) => Math.max(1, side - 2 * padding);
  const degreesAPixel = Math.max((east - west) / room(width), (north - south) / room(height));
  const [lng, lat] = [(west + east) / 2, (south + north) / 2];
  const [halfWidth, halfHeight] = [(degreesAPixel * width) / 2, (degreesAPixel * height) / 2];
  return [lng - halfWidth, lat - halfHeight, lng + halfWidth, lat + halfHeight];
}

const SPAN_DEGREES = { least: 0.0005, most: 46 };

/** The view scaled by a factor: around `focus` if that is in view, or else around its middle. */
export function zoomed(viewport: Viewport, factor: number, focus?: Point): Bounds {
  const [west, south, east, north] = viewport.bounds;
  const middle = { lng: (west + east) / 2, lat: (south + north) / 2 };
  const { lng, lat } = focus && showsAll(viewport, [focus]) ? focus : middle;
  const span = Math.min(east - west, north - south) * factor;
  const half = Math.min(SPAN_DEGREES.most, Math.max(SPAN_DEGREES.least, span)) / 2;
  return [lng - half, Math.max(-85, lat - half), lng + half, Math.min(85, lat + half)];
}

export const sitesOf = (projects: ProjectPlace[]) =>
  projects.flatMap(({ id, name, site }) => (site ? [{ id, name, ...site }] : []));
