import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `message`. On a phone, `role="alert"` alone announces nothing. */
export function useScreenReaderAlert(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
