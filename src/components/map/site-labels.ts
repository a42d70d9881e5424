import { computeDestinationPoint } from 'geolib';
import { type MapPin, metresPerPixel, type sitesOf, TILE_SIZE, type Viewport } from './scene';

const LABEL = { width: 130, height: 20 };
const CLUSTER_RADIUS_PX = 24;

/** A name under each site in view, leaving out those that would cover another. */
export function siteLabels(sites: ReturnType<typeof sitesOf>, { zoom }: Viewport): MapPin[] {
  const pixelsADegree = (TILE_SIZE * 2 ** zoom) / 360;
  const labels: MapPin[] = [];
  for (const site of sites) {
    const cramped = site.radiusM / metresPerPixel(zoom) < CLUSTER_RADIUS_PX;
    const lat = cramped ? site.lat : computeDestinationPoint(site, site.radiusM, 180).latitude;
    const collides = labels.some(
      (other) =>
        Math.abs(other.lng - site.lng) * pixelsADegree < LABEL.width &&
        Math.abs(other.lat - lat) * pixelsADegree < LABEL.height,
    );
    if (!collides)
      labels.push({
        id: site.id,
        lat,
        lng: site.lng,
        look: { kind: 'site', name: site.name, cramped },
      });
  }
  return labels;
}
