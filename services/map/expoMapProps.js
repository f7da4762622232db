const coordinatesOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Turns `onPlace` into a handler for expo-maps' tap events. */
export const placingWith =
  (onPlace) =>
  ({ coordinates }) =>
    onPlace?.({ lat: coordinates.latitude, lng: coordinates.longitude });

/** Each zoom level halves the 360 degrees that `points` of screen would show at level 0. */
export const cameraPositionOf = (camera, points) => ({
  coordinates: coordinatesOf(camera),
  zoom: Math.log2(360 / (camera.scale * points)),
});

/** `looks` holds each kind's own marker fields. */
export const markersOf = (pins, looks) =>
  pins.map(({ kind, title = '', ...point }, i) => ({
    id: `${kind}-${i}`,
    title,
    coordinates: coordinatesOf(point),
    ...looks[kind],
  }));
