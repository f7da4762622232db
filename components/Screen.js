import { useRef } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { GAP } from '../utils/theme';
import ScreenFrame, { useContentStyle } from './ScreenFrame';

// Room under a focused field for its error, and for a button below it or in the footer.
const ERROR_ROOM = 48;
const FOOTER_ROOM = 80;

/** A scrolling page. It owns the safe area, the keyboard and the background; see ScreenFrame. */
export default function Screen({ scrollRef, buttonUnderField, children, ...frame }) {
  const content = useContentStyle(frame);
  const defaultRef = useRef(null);
  const ref = scrollRef ?? defaultRef;
  return (
    <ScreenFrame scrollRef={ref} {...frame}>
      <KeyboardAwareScrollView
        ref={ref}
        tabIndex={0}
        bottomOffset={ERROR_ROOM + (frame.footer || buttonUnderField ? FOOTER_ROOM : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[content, { gap: GAP }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
