import { View } from 'react-native';
import Button from '../../../components/Button';
import Loaded from '../../../components/Loaded';
import SkeletonCards from '../../../components/SkeletonCards';
import Text from '../../../components/Text';
import { GAP } from '../../../utils/theme';

/** The foot of the past orders: the next `page` arriving, the way to ask for it, or the end. */
export default function EarlierOrders({ page, onMore }) {
  return (
    <View style={{ marginTop: GAP }}>
      <Loaded queries={[page]} skeleton={<SkeletonCards heights={[120]} />}>
        {() =>
          onMore ? (
            <Button kind="soft" label="Show earlier orders" onPress={onMore} />
          ) : (
            <Text type="small" color="soft" align="center">
              That&apos;s every order so far.
            </Text>
          )
        }
      </Loaded>
    </View>
  );
}
