import { useEffect, useRef } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

// The sheet locks its scroll position while it grows.
const GROWTH_DURATION_MS = 600;
// Room for the sheet's handle, and for an error beneath the input.
const RESERVED_HEIGHT = 64;

/**
 * A sheet grows by `keyboardHeight`, up to `topInset`. When that leaves the focused input covered,
 * this scrolls it into view, above a button of `pinnedHeight`. `contentRef` is for the child of the
 * scroll view.
 */
export function useSheetKeyboard(topInset, pinnedHeight) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const visibleHeight =
    useWindowDimensions().height - topInset - pinnedHeight - keyboardHeight - RESERVED_HEIGHT;

  useEffect(() => {
    if (keyboardHeight === 0) return undefined;

    function scrollToInput(_x, y, _width, height) {
      const coveredHeight = y + height - visibleHeight;
      if (coveredHeight > 0) scrollRef.current?.scrollTo({ y: coveredHeight });
    }

    const timer = setTimeout(() => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput);
    }, GROWTH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [keyboardHeight, visibleHeight]);

  return { keyboardHeight, scrollRef, contentRef };
}
