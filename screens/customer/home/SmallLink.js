import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { TOUCH, TYPE } from '../../../utils/theme';

const REACH = (TOUCH - TYPE.small.lineHeight) / 2;

/** A link that takes the room of one small line, and can be tapped over a thumb's height. */
export default function SmallLink({ icon, label, ...props }) {
  return (
    <Touchable style={styles.link} {...props}>
      {icon && <Icon name={icon} size={15} color="action" />}
      <Text type="small" color="soft" numberOfLines={1}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={13} color="soft" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    maxWidth: '100%',
    paddingVertical: REACH,
    marginVertical: -REACH,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
});
