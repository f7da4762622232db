import { StyleSheet } from 'react-native';
import Icon from './Icon';
import ListRow from './ListRow';
import Stack from './Stack';

/** A ListRow that shows `children` beneath it while it is `open`. */
export default function Disclosure({ open, children, ...row }) {
  return (
    <>
      <ListRow role="button" aria-expanded={open} {...row}>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
      </ListRow>
      {open && (
        <Stack gap={8} style={styles.more}>
          {children}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: { paddingBottom: 14 },
});
