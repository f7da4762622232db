import { useEffect } from 'react';
import { isOut } from '#domain/fulfilment/drops';
import { useServices } from '../../context/PlatformContext';
import { useDrops } from '../../hooks/useDrops';
import { useLocationObstacle } from '../../hooks/useTracking';
import { subscribeToForeground } from '../../utils/appState';

/** Shares the rider's position exactly while a drop is out, whoever sent it and across restarts. */
export default function TripKeeper() {
  const { tripSharing } = useServices();
  const onTrip = useDrops().data?.some(isOut);
  const obstacle = useLocationObstacle({ enabled: Boolean(onTrip) }).data;

  useEffect(() => {
    if (onTrip === false) tripSharing.stop();
    if (!onTrip || obstacle !== null) return;
    tripSharing.start();
    // Android starts its service only while the app is in front, and may have ended it since.
    return subscribeToForeground(tripSharing.start);
  }, [obstacle, onTrip, tripSharing]);

  return null;
}
