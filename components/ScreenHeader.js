import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { MAX_HEADER_FONT_SCALE } from '../utils/fontScale';
import { TOUCH } from '../utils/theme';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** A pushed screen gets a back button and a small title; a first screen gets a large one. */
export default function ScreenHeader({ title, subtitle, aside }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const pushed = useNavigationState(
    ({ type, routes }) => type === 'stack' && routes[0].key !== key,
  );
  return (
    <Row gap={12} style={{ minHeight: TOUCH }}>
      {pushed && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      <Stack gap={0} grow>
        <Text
          type={pushed ? 'title' : 'display'}
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          numberOfLines={2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            type="small"
            color="soft"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        )}
      </Stack>
      {aside}
    </Row>
  );
}
