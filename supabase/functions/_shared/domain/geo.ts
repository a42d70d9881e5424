import { getDistance } from 'geolib';
import { z } from 'zod';

export const point = z.object({ lat: z.number(), lng: z.number() });

export const projectPlace = z.object({
  id: z.string(),
  name: z.string(),
  site: point.extend({ radiusM: z.number() }).nullable(),
});

export type Point = z.output<typeof point>;
export type ProjectPlace = z.output<typeof projectPlace>;
export type Site = NonNullable<ProjectPlace['site']>;

// geolib rounds to whole metres unless told otherwise, which would make 99.5 m a ping.
export const metresBetween = (a: Point, b: Point) => getDistance(a, b, 0.001);

export const isOnSite = (place: Point, site: Site) => metresBetween(place, site) <= site.radiusM;
