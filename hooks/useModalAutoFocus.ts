import { createContext, use, useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Whether the enclosing modal has emitted `onShow`. Null outside a modal. */
export const IsModalShownContext = createContext<boolean | null>(null);

/**
 * Returns the native `autoFocus` prop. Android opens no keyboard for a field that takes the focus
 * before its modal is shown, so in a modal this returns false and focuses the field afterwards.
 */
export function useModalAutoFocus(
  inputRef: RefObject<TextInput | null>,
  autoFocus: boolean,
): boolean {
  const isModalShown = use(IsModalShownContext);
  useEffect(() => {
    if (autoFocus && isModalShown) inputRef.current?.focus();
  }, [autoFocus, isModalShown, inputRef]);
  return autoFocus && isModalShown === null;
}
