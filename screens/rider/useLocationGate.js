import { useConfirm } from '../../context/OverlayContext';
import { useServices } from '../../context/PlatformContext';
import { useLocationObstacle } from '../../hooks/useTracking';

const OBSTACLES = {
  denied: {
    title: 'Allow location first',
    message: 'Customers see where you are only while you carry their order.',
  },
  switchedOff: {
    title: 'Turn on location first',
    message: "This phone's location is switched off.",
  },
  rough: {
    title: 'Allow precise location',
    message: 'An approximate one can be kilometres out.',
  },
};

/** Gives a function that is true when location can be shared, and else offers the system's settings. */
export function useLocationGate() {
  const { location, tracker } = useServices();
  const confirm = useConfirm();
  const { refetch } = useLocationObstacle({ enabled: false });

  return async () => {
    await location.askPermission();
    const { data: obstacle } = await refetch();
    if (!obstacle) return true;
    const question = { ...OBSTACLES[obstacle], icon: 'location', yes: 'Open settings' };
    if (await confirm(question)) await tracker.openSettings(obstacle);
    return false;
  };
}
