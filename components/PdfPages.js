import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';
import Text from './Text';
import { useServices } from '../context/PlatformContext';
import { COLUMN, GUTTER } from '../utils/theme';

export const BLANK_PAGE = <Skeleton height={500} radius={12} />;

export default function PdfPages({ base64, label }) {
  const { PdfView } = useServices();
  const [state, setState] = useState('drawing');

  if (state === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <EmptyState
          icon="document-outline"
          tone="warning"
          title="We couldn't show it here"
          message="You can still download or share it, and open it in another app."
          action={{ label: 'Try again', kind: 'outline', onPress: () => setState('drawing') }}
        />
      </ScrollView>
    );
  }
  return (
    <View style={styles.pages}>
      <PdfView
        base64={base64}
        label={label}
        onDrawn={() => setState('drawn')}
        onError={() => setState('failed')}
      />
      {state === 'drawing' ? (
        <View
          accessible
          role="progressbar"
          aria-label="Loading"
          style={[StyleSheet.absoluteFill, styles.waiting]}
        >
          {BLANK_PAGE}
        </View>
      ) : (
        <Text type="small" color="soft" align="center" style={styles.hint}>
          Tap the page to zoom
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { ...COLUMN, flex: 1, overflow: 'hidden' },
  waiting: { paddingHorizontal: GUTTER, paddingTop: 6 },
  hint: { paddingVertical: 8 },
  failure: { flexGrow: 1, paddingHorizontal: GUTTER },
});
