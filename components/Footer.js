import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../context/ThemeContext';
import { COLUMN, GUTTER } from '../utils/theme';
import Stack from './Stack';

/** The bar that pins a screen's or a sheet's main action above the home bar. */
export default function Footer({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + GUTTER }]}>
      <Stack gap={8} style={COLUMN}>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
