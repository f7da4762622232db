import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH, codeAfterTyping } from '#domain/accounts/signInCode';
import { themedStyles, useTheme } from '../context/ThemeContext';
import { RADIUS } from '../utils/theme';
import FieldError from './FieldError';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** A box for each digit, under one unseen input, so that paste, autofill and screen readers work. */
export default function CodeInput({ value, onChange, error, ...input }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <Stack gap={8}>
      <View>
        <Row aria-hidden gap={8}>
          {Array.from({ length: CODE_LENGTH }, (_, i) => {
            const isNext = focused && i === value.length;
            return (
              <View key={i} style={[styles.box, isNext && styles.next, error && styles.wrong]}>
                {isNext ? (
                  <View style={styles.caret} />
                ) : (
                  <Text type="display" maxFontSizeMultiplier={1.4}>
                    {value[i]}
                  </Text>
                )}
              </View>
            );
          })}
        </Row>
        <TextInput
          aria-label={`${CODE_LENGTH}-digit code`}
          aria-invalid={Boolean(error)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={value}
          onChangeText={(typed) => onChange(codeAfterTyping(value, typed))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...input}
        />
      </View>
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  next: { borderColor: colors.link },
  wrong: { borderColor: colors.danger },
  caret: { width: 2, height: 26, borderRadius: 1, backgroundColor: colors.link },
  // iOS sends no touch to a view that is fully clear.
  input: {
    opacity: 0.02,
    color: 'transparent',
    fontSize: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
