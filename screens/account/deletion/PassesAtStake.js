import { StyleSheet, View } from 'react-native';
import { counted, shortDate } from '#domain/wording';
import BowlBanner from '../../../components/BowlBanner';
import BowlPicture from '../../../components/BowlPicture';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import { GUTTER } from '../../../utils/theme';

/** A preview's credits in all, with their `fate`, and then pass by pass. */
export default function PassesAtStake({ preview: { credits, passes }, fate }) {
  if (!credits) return null;
  return (
    <Card flush testID="credits-at-stake">
      <BowlBanner type={passes[0].type}>
        <Text type="display" maxFontSizeMultiplier={1.4}>
          {counted(credits, 'credit')}
        </Text>
        <Text type="strong">{fate}</Text>
      </BowlBanner>
      <View style={styles.passes}>
        {passes.map((pass) => (
          <ListRow
            key={pass.id}
            leading={<BowlPicture type={pass.type} size={40} />}
            title={pass.name}
            detail={`Good till ${shortDate(pass.lastDate)}`}
          >
            <Text type="title" color={pass.type}>
              {pass.credits}
            </Text>
          </ListRow>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  passes: { paddingHorizontal: GUTTER, paddingVertical: 4 },
});
