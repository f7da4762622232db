import { StyleSheet } from 'react-native';
import { clashOf } from '#domain/menu/clashes';
import { useProfile } from '../hooks/useProfile';
import Badge from './Badge';

/** Warns when `dish` holds something that the customer avoids. */
export default function ClashBadge({ dish }) {
  const clash = clashOf(dish, useProfile());
  return clash && <Badge tone="warning" icon="alert-circle" label={clash} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { marginTop: 2, borderRadius: 11 },
});
