import { useState } from 'react';
import FieldError from '../../../components/FieldError';
import Icon from '../../../components/Icon';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { themedStyles } from '../../../context/ThemeContext';
import { RADIUS } from '../../../utils/theme';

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
