import { useAgeOfCopy, useStalled } from '../hooks/useCopyStatus';
import { useLasting } from '../hooks/useLasting';
import { useOnline } from '../hooks/useOnline';
import Button from './Button';
import OfflineStrip from './OfflineStrip';

// A separate component, so that the age is recomputed on cache events only while it is displayed.
function VisibleBanner({ online, onRefresh }) {
  const age = useAgeOfCopy();
  if (!online) return <OfflineStrip age={age} />;
  return (
    <OfflineStrip icon="sync-circle" title="Not up to date" message={age && `Saved ${age}`}>
      <Button compact kind="quiet" label="Refresh" onPress={onRefresh} />
    </OfflineStrip>
  );
}

/** Shows the age of the screen's data once the app is offline or a listener has failed for 2 s. */
export default function OfflineBanner() {
  const online = useOnline();
  const { stalled, retry } = useStalled();
  return useLasting(!online || stalled) && <VisibleBanner online={online} onRefresh={retry} />;
}
