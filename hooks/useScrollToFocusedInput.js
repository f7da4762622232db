import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

const LABEL_OFFSET = 40;

/**
 * Returns a ref for a ScrollView that shrinks when the keyboard opens, and scrolls its focused input
 * back into view. KeyboardAwareScrollView would add the keyboard's height to it a second time.
 */
export function useScrollToFocusedInput() {
  const scrollRef = useRef(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      if (!scrollView || !input) return;
      // The callback runs only if `input` is inside this ScrollView.
      input.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
        scrollView.scrollTo({ y: Math.max(0, top - LABEL_OFFSET) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
