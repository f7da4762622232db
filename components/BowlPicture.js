import { Image } from 'expo-image';
import { useState } from 'react';
import { useApis } from '../context/PlatformContext';
import { useOnline } from '../hooks/useOnline';

const HOUSE_BOWLS = {
  salad: require('../assets/salad.webp'),
  fruit: require('../assets/fruit.webp'),
};
const LARGEST_THUMB = 190;

/**
 * A dish's photo, or the house bowl of its `type` when there is none. `size` gives a round crop;
 * without it the picture covers the shape in `style`.
 */
export default function BowlPicture({
  type,
  photoUrl,
  size,
  full = size > LARGEST_THUMB,
  onLoad,
  style,
}) {
  const { photos } = useApis();
  const online = useOnline();
  const [failed, setFailed] = useState({ online, uris: [] });
  if (failed.online !== online) setFailed({ online, uris: online ? [] : failed.uris });
  // Thumbnails are saved for offline, so one stands in for a full picture that can't be had.
  const uri = (photoUrl ? (full ? ['full', 'thumb'] : ['thumb']) : [])
    .map((cut) => photos.urlOf(photoUrl, cut))
    .find((each) => !failed.uris.includes(each));
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={uri ? { uri } : HOUSE_BOWLS[type]}
      onLoad={onLoad}
      onError={() => setFailed({ online, uris: [...failed.uris, uri] })}
      recyclingKey={uri || type}
      cachePolicy="memory-disk"
      contentFit="cover"
      style={[size && { width: size, height: size, borderRadius: size / 2 }, style]}
    />
  );
}
