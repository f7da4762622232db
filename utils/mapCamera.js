import { CITY_CENTRE } from '#domain/city';

/** On a map, a degree of latitude is this many times as long as a degree of longitude. */
export const LAT_STRETCH = 1 / Math.cos((CITY_CENTRE.lat * Math.PI) / 180);

const CITY_WIDTH = 0.12;
const STREET_SCALE = 0.00002;
const PIN_ROOM = 48;

function rangeOf(values) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: most - least };
}

/**
 * The camera that fits `points` into a map of this size, or the whole city when there are none.
 * Its `scale` is degrees of longitude per point of screen.
 */
export function cameraAround(points, { width, height }) {
  if (!points.length) return { ...CITY_CENTRE, scale: CITY_WIDTH / width };
  const lat = rangeOf(points.map((point) => point.lat));
  const lng = rangeOf(points.map((point) => point.lng));
  const scale = Math.max(
    STREET_SCALE,
    lng.span / (width - 2 * PIN_ROOM),
    (lat.span * LAT_STRETCH) / (height - 2 * PIN_ROOM),
  );
  return { lat: lat.middle, lng: lng.middle, scale };
}
