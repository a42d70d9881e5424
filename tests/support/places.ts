export const SITE = { lat: -6.37, lng: 106.902, radiusM: 150 };

const METRES_A_DEGREE = 111_319.5;

/** A place so many metres north and east of the site. */
export const near = (north = 0, east = 0) => ({
  lat: Number((SITE.lat + north / METRES_A_DEGREE).toFixed(6)),
  lng: Number((SITE.lng + east / METRES_A_DEGREE).toFixed(6)),
});
