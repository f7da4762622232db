import { useLasting } from '../hooks/useLasting';
import { useOnline } from '../hooks/useOnline';
import { useAgeOfCopy, useStalled } from '../hooks/useSavedCopy';
import Button from './Button';
import OfflineStrip from './OfflineStrip';

/** Says when the screen isn't live, and how old it is. A blip passes without it. */
export default function OfflineBanner() {
  const online = useOnline();
  const { stalled, retry } = useStalled();
  const age = useAgeOfCopy();
  if (!useLasting(!online || stalled)) return null;

  if (!online) return <OfflineStrip age={age} />;
  return (
    <OfflineStrip icon="sync-circle" title="Not up to date" message={age && `Saved ${age}`}>
      <Button compact kind="quiet" label="Refresh" onPress={retry} />
    </OfflineStrip>
  );
}
