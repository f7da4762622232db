import { useAssets } from 'expo-asset';
import { useEffect } from 'react';

/** Where the page that draws PDFs can be loaded from, once it is at hand. */
export function useViewerUri(onError) {
  const [assets, error] = useAssets(require('./viewer.html'));
  useEffect(() => {
    if (error) onError();
  }, [error, onError]);
  return assets?.[0].localUri;
}
