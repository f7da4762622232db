import { useState } from 'react';
import { themedStyles } from '../context/ThemeContext';
import { RADIUS } from '../utils/theme';
import FieldError from './FieldError';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** A field whose `value` is picked in the sheet that `children(close)` draws. */
export default function PickerField({ label, icon, value, error, children }) {
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  return (
    <Stack gap={6}>
      <Text type="label">{label}</Text>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={() => setPicking(true)}
        style={[styles.box, error && styles.wrong]}
      >
        <Text type="strong" grow>
          {value}
        </Text>
        <Icon name={icon} color="link" />
      </Touchable>
      <FieldError message={error?.message} />
      {picking && children(() => setPicking(false))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.danger },
}));
