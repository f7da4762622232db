import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../context/PlatformContext';
import { useMessageLinks } from '../../../hooks/useMessageLinks';
import { usePushRegistration } from '../../../hooks/usePushPermission';
import { useArrivalToasts } from './useArrivalToasts';

/** Sits beside the navigator, to hear of new messages and tapped pushes on any screen. */
export default function MessageListener() {
  const { notifier } = useServices();
  const open = useEffectEvent(useMessageLinks().open);
  useEffect(() => notifier.onReceive((push) => open(push)), [notifier]);
  usePushRegistration();
  useArrivalToasts();
  return null;
}
