import { View } from 'react-native';
import { themedStyles } from '../context/ThemeContext';
import { topicOf } from '../utils/messageTopics';
import { RADIUS } from '../utils/theme';
import BowlPicture from './BowlPicture';
import IconDisc from './IconDisc';

const SIZE = 46;

/** The icon of a message's topic, pinned to a picture of the bowl if it is about one. */
export default function MessageMark({ message }) {
  const styles = useStyles();
  const { icon, tone } = topicOf(message);
  if (!message.bowl) return <IconDisc name={icon} tone={tone} size={SIZE} />;
  return (
    <View aria-hidden>
      <BowlPicture {...message.bowl} size={SIZE} />
      <View style={styles.pin}>
        <IconDisc name={icon} tone={tone} size={26} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pin: {
    position: 'absolute',
    right: -7,
    bottom: -9,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
