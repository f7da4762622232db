import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import DeliveryCard from '../../../components/DeliveryCard';

const INITIAL_ROW_COUNT = 3;

/**
 * FlashList mounts every visible row before its first frame, so later rows start as blank cards.
 * The list's data can't be deferred instead, because FlashList mutates its state while rendering.
 */
export default function OrderRow({ delivery, index }) {
  const isReady = useDeferredValue(true, index < INITIAL_ROW_COUNT);
  return isReady ? <DeliveryCard delivery={delivery} /> : <Card style={styles.placeholder} />;
}

const styles = StyleSheet.create({
  placeholder: { height: 186 },
});
