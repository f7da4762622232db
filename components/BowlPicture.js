import { Image } from 'expo-image';
import { useState } from 'react';
import { useApis } from '../context/PlatformContext';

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
  const [unreachable, setUnreachable] = useState(null);
  const uri = photoUrl && photos.urlOf(photoUrl, full ? 'full' : 'thumb');
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={uri && uri !== unreachable ? { uri } : HOUSE_BOWLS[type]}
      onLoad={onLoad}
      onError={() => setUnreachable(uri)}
      recyclingKey={uri || type}
      cachePolicy="memory-disk"
      contentFit="cover"
      style={[size && { width: size, height: size, borderRadius: size / 2 }, style]}
    />
  );
}
