import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { canCancelForClash } from '#domain/booking/deliveryChanges';
import { isOpen } from '#domain/statuses';
import { isLate } from '#domain/fulfilment/statusPath';
import { cutoffInWords, shortDate } from '#domain/wording';
import { useDeliveryActions } from '../hooks/useDeliveryActions';
import { useNow } from '../hooks/useNow';
import { useProfile } from '../hooks/useProfile';
import Button from './Button';
import ChangeDeliverySheet from './ChangeDeliverySheet';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const LABELS = { skip: 'Skip', unskip: 'Unskip', cancel: 'Cancel' };

function choiceOn(delivery, profile, now) {
  if (canCancelForClash(delivery, profile)) {
    return {
      verb: 'cancel',
      allowed: true,
      words: ['Free to cancel until', 'it leaves the kitchen'],
    };
  }
  const wayOut = delivery.isExtra ? 'cancel' : 'skip';
  const verb = delivery.status === 'skipped' ? 'unskip' : wayOut;
  if (isLate(delivery, now)) {
    return { verb, allowed: false, words: ['Sorry, this is late', 'Report it from Track order'] };
  }
  const cutoff = cutoffInWords(delivery.cutoffAt, now);
  return isOpen(delivery, now)
    ? { verb, allowed: true, words: [`Free to ${verb} until`, cutoff] }
    : { verb, allowed: false, words: [`Too late to ${verb}`, `Cutoff was ${cutoff}`] };
}

/** An unfinished or skipped delivery's deadline in words, with Change and Skip, Unskip or Cancel. */
export default function DeliveryActions({ delivery, style }) {
  const now = useNow();
  const actions = useDeliveryActions(delivery);
  const [changing, setChanging] = useState(false);
  const { verb, allowed, words } = choiceOn(delivery, useProfile(), now);
  const button = (label) => ({
    label,
    'aria-label': `${label} ${shortDate(delivery.date)}`,
    kind: 'soft',
    compact: true,
    needsConnection: true,
  });

  return (
    <Row gap={8} justify="flex-end" wrap style={style}>
      <Stack gap={0} style={styles.words}>
        <Text type={allowed ? 'small' : 'smallStrong'} color={allowed ? 'soft' : 'ink'}>
          {words[0]}
        </Text>
        <Text type={allowed ? 'smallStrong' : 'small'} color={allowed ? 'ink' : 'soft'}>
          {words[1]}
        </Text>
      </Stack>
      <Row gap={8}>
        {isOpen(delivery, now) && verb !== 'unskip' && (
          <Button {...button('Change')} onPress={() => setChanging(true)} />
        )}
        <Button {...button(LABELS[verb])} {...actions[verb]} disabled={!allowed} />
      </Row>
      {changing && <ChangeDeliverySheet delivery={delivery} onClose={() => setChanging(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
