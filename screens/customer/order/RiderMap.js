import { useState } from 'react';
import { kmBetween } from '#domain/fulfilment/arrival';
import PinMap from '../../../components/PinMap';

// How far the rider may get from where the map last framed them: less than its margin would hide.
const SLACK = { share: 0.15, leastKm: 0.08 };

/** The desk and the rider, either of which may be null. It keeps still between most updates. */
export default function RiderMap({ delivery: { address, riderName }, desk, rider }) {
  const [framed, setFramed] = useState(rider);
  const slack = Math.max(SLACK.leastKm, framed && desk ? SLACK.share * kmBetween(framed, desk) : 0);
  if (rider && (!framed || kmBetween(framed, rider) > slack)) setFramed(rider);

  const pins = [
    desk && { kind: 'desk', title: address.label, ...desk },
    rider && { kind: 'rider', title: riderName, lat: rider.lat, lng: rider.lng },
  ];
  return (
    <PinMap
      pins={pins.filter(Boolean)}
      frame={[desk, framed].filter(Boolean)}
      height={230}
      label="Map of your delivery"
    />
  );
}
