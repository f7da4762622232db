/** The demo customer's desk, and a spot 3 km due north: 4.2 km by road, or 14 minutes. */
export const DESK = { lat: 23.0396, lng: 72.5117 };
export const UP_THE_ROAD = { lat: 23.0666, lng: 72.5117 };

/** Allows a page its location, and puts it at a point. */
export async function standAt(page, { lat, lng }) {
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  await page.context().grantPermissions(['geolocation']);
}

/** A browser refuses every permission that is left out of a grant. */
export async function refuseLocation(page) {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}
