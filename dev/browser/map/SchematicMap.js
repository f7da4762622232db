import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../../../components/IconButton';
import Stack from '../../../components/Stack';
import { LAT_STRETCH } from '../../../utils/mapCamera';
import CityDrawing from './CityDrawing';

const PINS = {
  desk: require('../../../assets/pin-desk.png'),
  rider: require('../../../assets/pin-rider.png'),
};
const PIN = { width: 36, height: 44 };
const TAP_SLOP = 5;

// In degrees per point. The drawing has no real streets, so it opens no closer than a district.
const SCALES = { closest: 0.00004, opening: 0.00016, farthest: 0.0007 };

/** The browser's `MapView`: a drawing of the city that can be dragged, zoomed and tapped. */
export default function SchematicMap({ pins, camera, size, theme, onPlace }) {
  const framed = JSON.stringify(camera);
  const [moved, setMoved] = useState(null);
  const grip = useRef(null);
  const view =
    moved?.framed === framed
      ? moved
      : { ...camera, scale: Math.max(camera.scale, SCALES.opening), framed };

  const project = ([lat, lng]) => [
    size.width / 2 + (lng - view.lng) / view.scale,
    size.height / 2 - ((lat - view.lat) * LAT_STRETCH) / view.scale,
  ];
  const shifted = ({ lat, lng }, x, y) => ({
    lat: lat - (y * view.scale) / LAT_STRETCH,
    lng: lng + x * view.scale,
  });

  function grab({ currentTarget, pointerId, clientX, clientY }) {
    currentTarget.setPointerCapture(pointerId);
    grip.current = { view, clientX, clientY, dragged: false };
  }

  function drag({ buttons, clientX, clientY }) {
    if (!buttons || !grip.current) return;
    const [x, y] = [grip.current.clientX - clientX, grip.current.clientY - clientY];
    if (Math.hypot(x, y) > TAP_SLOP) grip.current.dragged = true;
    if (grip.current.dragged) setMoved({ ...view, ...shifted(grip.current.view, x, y) });
  }

  function release({ nativeEvent: { offsetX, offsetY } }) {
    if (grip.current?.dragged === false) {
      onPlace?.(shifted(view, offsetX - size.width / 2, offsetY - size.height / 2));
    }
    grip.current = null;
  }

  function zoom(factor) {
    const scale = Math.min(Math.max(view.scale * factor, SCALES.closest), SCALES.farthest);
    setMoved({ ...view, scale });
  }

  return (
    <>
      <svg
        aria-hidden
        {...size}
        onPointerDown={grab}
        onPointerMove={drag}
        onPointerUp={release}
        style={{ cursor: onPlace ? 'crosshair' : 'grab', touchAction: 'none', userSelect: 'none' }}
      >
        <CityDrawing project={project} scale={view.scale} size={size} theme={theme} />
      </svg>
      {pins.map(({ kind, lat, lng, title }, i) => {
        const [left, top] = project([lat, lng]);
        return (
          <Image
            key={`${kind}-${i}`}
            testID={`${kind}-pin`}
            accessibilityLabel={title ?? 'Pin'}
            source={PINS[kind]}
            style={[styles.pin, { left, top }]}
          />
        );
      })}
      {onPlace && (
        <Stack gap={6} style={styles.zoom}>
          <IconButton icon="add" label="Zoom in" onPress={() => zoom(0.6)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => zoom(1 / 0.6)} />
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    ...PIN,
    position: 'absolute',
    marginLeft: -PIN.width / 2,
    marginTop: -PIN.height,
    pointerEvents: 'none',
  },
  zoom: { position: 'absolute', right: 10, bottom: 10 },
});
