import { View } from 'react-native';
import Button from '../../../components/Button';
import Loaded from '../../../components/Loaded';
import SkeletonCards from '../../../components/SkeletonCards';
import Text from '../../../components/Text';
import { GAP } from '../../../utils/theme';

/** The foot of the past orders: the next page arriving, the way to ask for it, or the end. */
export default function EarlierOrders({ pages }) {
  const nextPage = pages.isLengthening ? { ...pages, data: undefined } : pages;
  return (
    <View style={{ marginTop: GAP }}>
      <Loaded queries={[nextPage]} skeleton={<SkeletonCards heights={[120]} />}>
        {() =>
          pages.hasMore ? (
            <Button kind="soft" label="Show earlier orders" onPress={pages.loadMore} />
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
