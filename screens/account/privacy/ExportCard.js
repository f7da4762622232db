import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { dateOf, MINUTE } from '#domain/calendar';
import { deadline, moment, shortDate } from '#domain/wording';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import FileButtons from '../../../components/FileButtons';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useNow } from '../../../hooks/useNow';
import { useExportFile } from '../../../hooks/usePrivacy';
import { useProfile } from '../../../hooks/useProfile';
import { GUTTER, RADIUS } from '../../../utils/theme';
import { EXPORT_BADGES } from './exportStates';

const sizeInWords = (bytes) =>
  bytes < 999_000 ? `${Math.ceil(bytes / 1000)} KB` : `${(bytes / 1e6).toFixed(1)} MB`;

const WORDS = {
  none: () => ({
    icon: 'document-text',
    title: 'Your data is yours',
    detail: 'Everything we store about you',
    more: 'Ask for a copy, and in a few seconds you get one JSON file to keep or take elsewhere.',
  }),
  pending: ({ createdAt }, now, notified) => ({
    title: 'Making your copy',
    detail: moment(createdAt, now),
    more: [
      now - createdAt > MINUTE
        ? "It's taking longer than usual, and we'll keep trying."
        : 'It takes a few seconds.',
      notified
        ? "We'll notify you when it's ready."
        : 'Account notifications are off, so look for it here.',
    ].join(' '),
  }),
  ready: ({ readyAt, expiresAt, bytes }, now) => ({
    icon: 'document-text',
    title: 'Your copy is ready',
    detail: `${moment(readyAt, now)} · ${sizeInWords(bytes)}`,
    more: `It is here until ${deadline(expiresAt, now)}.`,
  }),
  removed: ({ expiresAt }) => ({
    icon: 'time',
    title: 'Your last copy has gone',
    detail: `Removed on ${shortDate(dateOf(expiresAt))}`,
    more: 'Ask again whenever you need one.',
  }),
};

export default function ExportCard({ request, state }) {
  const { colors, tones } = useTheme();
  const { icon, title, detail, more } = WORDS[state](
    request,
    useNow(),
    useProfile().notifPrefs.account,
  );
  const getFile = useExportFile(request);
  const badge = EXPORT_BADGES[state];
  const { ink, ground } = tones[badge?.tone ?? 'fruit'];

  return (
    <Card flush testID="export" aria-live="polite">
      <Row gap={14} style={[styles.padded, { backgroundColor: ground }]}>
        <View aria-hidden style={[styles.file, { backgroundColor: colors.card }]}>
          {icon ? <Icon name={icon} size={30} color={ink} /> : <ActivityIndicator color={ink} />}
        </View>
        <Stack gap={3} align="flex-start" grow>
          {badge && <Badge raised {...badge} />}
          <Text type="title" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text type="small">{detail}</Text>
        </Stack>
      </Row>
      <Stack style={styles.padded}>
        <Text color="soft">{more}</Text>
        {state === 'ready' && <FileButtons needsConnection getFile={getFile} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  padded: { padding: GUTTER },
  file: {
    width: 56,
    height: 68,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-6deg' }],
  },
});
