import { StyleSheet } from 'react-native';
import { isOut } from '#domain/fulfilment/drops';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useServices } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
import { useDrops } from '../../hooks/useDrops';
import { useOnline } from '../../hooks/useOnline';
import { useLocationObstacle, useSharing } from '../../hooks/useTracking';
import { RADIUS } from '../../utils/theme';
import { useLocationGate } from './useLocationGate';

const LOOKS = {
  off: { tone: 'neutral', icon: 'eye-off-outline', words: 'Location sharing is off' },
  on: { tone: 'good', icon: 'radio', words: 'Sharing your location' },
  searching: { tone: 'warning', icon: 'locate', words: 'Sharing is on. Waiting for a signal' },
  blocked: { tone: 'danger', icon: 'alert-circle', words: "Customers can't see you" },
};

function useLook() {
  const onTrip = Boolean(useDrops().data?.some(isOut));
  const obstacle = useLocationObstacle({ enabled: onTrip }).data;
  const sharing = useSharing();
  const online = useOnline();
  if (!onTrip) return LOOKS[sharing === 'failed' ? 'off' : sharing];
  if (obstacle || sharing === 'failed') return LOOKS.blocked;
  return sharing === 'on' && !online ? LOOKS.searching : LOOKS[sharing];
}

export default function SharingStatus() {
  const { tripSharing } = useServices();
  const mayShare = useLocationGate();
  const look = useLook();
  const { colors, tones } = useTheme();
  const { ink, ground } = tones[look.tone];
  const backgroundColor = look === LOOKS.off ? colors.card : ground;

  return (
    <Row gap={8} style={[styles.strip, { backgroundColor, borderColor: `${ink}33` }]}>
      <Icon name={look.icon} color={ink} />
      <Text type="label" color={ink} aria-live="polite" maxFontSizeMultiplier={1.4} grow>
        {look.words}
      </Text>
      {look === LOOKS.blocked && (
        <Button
          compact
          kind="outline"
          label="Turn on"
          aria-label="Turn on location sharing"
          onPress={async () => (await mayShare()) && tripSharing.start()}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 40,
    padding: 6,
    paddingLeft: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
