export const CITY_CENTRE = { lat: 23.033, lng: 72.565 };

// Generous, so that the kitchen can widen its service area as far as Gandhinagar and Sanand.
const REACH_DEGREES = 0.3;

export const isInCity = ({ lat, lng }) =>
  Math.abs(lat - CITY_CENTRE.lat) <= REACH_DEGREES &&
  Math.abs(lng - CITY_CENTRE.lng) <= REACH_DEGREES;
