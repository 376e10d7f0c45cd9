const METRES_A_DEGREE = (6_371_008.8 * Math.PI) / 180;
const ORIGIN = { lat: 40.14, lng: -0.82 };

/** So many metres east and north of the first corner of `PLOT_A`. */
export const at = (east, north) => ({
  lat: ORIGIN.lat + north / METRES_A_DEGREE,
  lng: ORIGIN.lng + east / (METRES_A_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)),
});

export const box = (west, south, east, north) => [
  at(west, south),
  at(east, south),
  at(east, north),
  at(west, north),
];
