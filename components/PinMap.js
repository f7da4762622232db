import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../context/PlatformContext';
import { themedStyles, useTheme } from '../context/ThemeContext';
import { cameraAround } from '../utils/mapCamera';
import { RADIUS } from '../utils/theme';
import Notice from './Notice';

/**
 * A map of `pins`, each `{ kind: 'desk' | 'rider', lat, lng, title? }`. It moves whenever the points
 * in `frame` do, so hold those steady to leave the user's own panning alone. `onPlace` gets the
 * `{ lat, lng }` of a tap. A `still` map is only a picture, and is left out on a phone with no maps.
 */
export default function PinMap({ pins, frame = pins, height, label, still, onPlace }) {
  const styles = useStyles();
  const theme = useTheme();
  const { MapView } = useServices();
  const [width, setWidth] = useState(0);
  const size = { width, height };

  if (!MapView) {
    return still ? null : <Notice icon="map" message="Maps aren't available on this phone." />;
  }
  return (
    <View
      role="group"
      aria-label={label}
      aria-hidden={still}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.map, still && styles.still, { height }]}
    >
      {width > 0 && (
        <MapView
          pins={pins}
          camera={cameraAround(frame, size)}
          size={size}
          theme={theme}
          onPlace={onPlace}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  map: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  still: { pointerEvents: 'none' },
}));
