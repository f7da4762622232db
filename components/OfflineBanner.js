import { useOnline } from '../hooks/useOnline';
import Notice from './Notice';

export default function OfflineBanner() {
  if (useOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      message="You're offline. Changes need a connection."
    />
  );
}
