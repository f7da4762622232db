import { StyleSheet } from 'react-native';
import { phoneInWords } from '#domain/accounts/phone';
import BowlBanner from '../../../components/BowlBanner';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonRow from '../../../components/SkeletonRow';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useReach } from '../../../hooks/useReach';
import { useSettings } from '../../../hooks/useSettings';
import { GUTTER } from '../../../utils/theme';

const SKELETON = (
  <SkeletonBanner>
    <SkeletonRow />
    <SkeletonRow />
  </SkeletonBanner>
);

/** Left out while the kitchen has given no way to reach it. */
export default function SupportCard() {
  const { data, isLoading } = useSettings('business');
  const { supportPhone: phone, supportEmail: email } = data ?? {};
  const { call, mail } = useReach();
  if (isLoading) return SKELETON;
  if (!phone && !email) return null;

  return (
    <Card flush>
      <BowlBanner type="fruit">
        <Text type="title" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
          Talk to the kitchen
        </Text>
        <Text type="small">The people who make the bowls also answer for them.</Text>
      </BowlBanner>
      <Stack gap={0} style={styles.ways}>
        {Boolean(phone) && (
          <ListRow
            icon="call"
            title="Call"
            detail={phoneInWords(phone)}
            onPress={() => call(phone)}
          />
        )}
        {Boolean(phone && email) && <Divider />}
        {Boolean(email) && (
          <ListRow icon="mail" title="E-mail" detail={email} onPress={() => mail(email)} />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  ways: { paddingHorizontal: GUTTER, paddingVertical: 4 },
});
