import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../context/OverlayContext';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: "What you typed hasn't been saved.",
  yes: 'Discard',
  no: 'Keep editing',
  danger: true,
};

/** Asks before a screen with `unsaved` typing closes. Call what it gives once the typing is saved. */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave = saved.current || (await confirm(DISCARD_QUESTION));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function markSaved() {
    saved.current = true;
  };
}
