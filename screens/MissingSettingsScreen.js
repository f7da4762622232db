import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/EmptyState';
import { FONTS } from '../utils/fonts';
import { GUTTER, THEMES } from '../utils/theme';

/** The root component of a build that was made without the settings in `names`. */
export default function MissingSettingsScreen({ names }) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  useEffect(() => void hideSplash(), []);
  if (!fontsLoaded && !fontError) return null;
  return (
    <View style={styles.page}>
      <StatusBar style="dark" />
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title="This build is missing settings"
        message={`${names.join('\n')}\n\nSet them and build again. See docs/deploy.md.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: GUTTER, backgroundColor: THEMES.light.colors.pageTop },
});
