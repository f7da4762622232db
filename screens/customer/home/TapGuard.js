import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Stack from '../../../components/Stack';

const DOUBLE_TAP_MS = 500;

/**
 * A skip puts the next delivery's Skip under the same finger. So taps are ignored for a moment
 * after `showing` changes, and a double tap skips one day.
 */
export default function TapGuard({ showing, children }) {
  const [settled, setSettled] = useState(showing);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(showing), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [showing]);

  return (
    <Stack>
      {children}
      {settled !== showing && <View style={StyleSheet.absoluteFill} collapsable={false} />}
    </Stack>
  );
}
