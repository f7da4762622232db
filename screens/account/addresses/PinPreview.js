import Badge from '../../../components/Badge';
import PinMap from '../../../components/PinMap';
import Touchable from '../../../components/Touchable';
import { themedStyles } from '../../../context/ThemeContext';
import { getFontScale } from '../../../utils/fontScale';

/** A still map that opens the real one, since a live map would fight the form for every scroll. */
export default function PinPreview({ pin, frame, onPress }) {
  const styles = useStyles();
  const label = pin ? 'Move the pin' : 'Place a pin';
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <PinMap
        still
        height={132 * getFontScale()}
        pins={pin ? [{ kind: 'desk', ...pin }] : []}
        frame={frame}
      />
      <Badge raised icon="location" label={label} style={styles.invitation} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  invitation: {
    position: 'absolute',
    top: 10,
    right: 10,
    paddingVertical: 7,
    boxShadow: shadows.floating,
  },
}));
