import { useState } from 'react';
import { TextInput } from 'react-native';
import { themedStyles, useTheme } from '../context/ThemeContext';
import { getFontScale, MAX_FONT_SCALE } from '../utils/fontScale';
import { RADIUS, TYPE } from '../utils/theme';
import FieldError from './FieldError';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** A labelled text box. `prefix` sits inside it, `trailing` beside it, and `error` or `hint` below. */
export default function Field({
  label,
  optional,
  prefix,
  trailing,
  hint,
  error,
  onBlur,
  style,
  ...input
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [focused, setFocused] = useState(false);

  function blur() {
    setFocused(false);
    onBlur?.();
  }

  return (
    <Stack gap={6}>
      <Row gap={6} align="baseline">
        <Text type="label">{label}</Text>
        {optional && (
          <Text type="small" color="soft">
            optional
          </Text>
        )}
      </Row>
      <Row gap={8}>
        <Row gap={0} grow style={[styles.box, focused && styles.focused, error && styles.wrong]}>
          {prefix && (
            <Text type="strong" style={styles.prefix}>
              {prefix}
            </Text>
          )}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error || hint || undefined}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.hint}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            onFocus={() => setFocused(true)}
            onBlur={blur}
            style={[
              styles.input,
              prefix && styles.afterPrefix,
              input.multiline && styles.tall,
              style,
            ]}
            {...input}
          />
        </Row>
        {trailing}
      </Row>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <Text type="small" color="soft">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link },
  wrong: { borderColor: colors.danger },
  prefix: { paddingLeft: 14, fontSize: 16, flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    fontFamily: TYPE.body.fontFamily,
    fontSize: 16,
    color: colors.ink,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterPrefix: { paddingLeft: 8 },
  tall: {
    minHeight: 96 * getFontScale(),
    paddingVertical: 12,
    textAlignVertical: 'top',
  },
}));
