import type { StyleSpecification } from 'maplibre-gl';
import { theme } from '@/theme';
import coastline from '../../../../assets/coastline.json';

export const GRID_IMAGE = 'grid';

/** The ground when no style is set. The coastline is too rough to be true close up, so it fades. */
export const PLAIN_STYLE: StyleSpecification = {
  version: 8,
  sources: { land: { type: 'geojson', data: { type: 'MultiPolygon', coordinates: coastline } } },
  layers: [
    {
      id: 'sea',
      type: 'background',
      paint: {
        'background-color': [
          'interpolate',
          ['linear'],
          ['zoom'],
          9.5,
          theme.map.sea,
          11,
          theme.map.ground,
        ],
      },
    },
    {
      id: 'land',
      type: 'fill',
      source: 'land',
      maxzoom: 11,
      paint: { 'fill-color': theme.map.ground },
    },
    { id: 'grid', type: 'background', paint: { 'background-pattern': GRID_IMAGE } },
  ],
};

export function gridImage(size = 64) {
  const pen = new OffscreenCanvas(size, size).getContext('2d')!;
  pen.fillStyle = theme.map.grid;
  pen.fillRect(0, 0, size, 1);
  pen.fillRect(0, 0, 1, size);
  return pen.getImageData(0, 0, size, size);
}
