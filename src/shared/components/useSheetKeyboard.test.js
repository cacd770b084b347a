import { renderHook } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';
import { useSheetKeyboard } from './useSheetKeyboard';

jest.mock('react-native-keyboard-controller', () => ({ useKeyboardState: () => 260 }));
jest.useFakeTimers();

/** Opens the keyboard on a 667-point phone for an input at `y`, and returns the scroll mock. */
function focusInputAt(y, pinnedHeight = 0) {
  const scrollTo = jest.fn();
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 375, height: 667 });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, y, 300, 48),
  });

  const { result } = renderHook(() => useSheetKeyboard(44, pinnedHeight));
  result.current.scrollRef.current = { scrollTo };
  jest.runOnlyPendingTimers();
  return scrollTo;
}

test('scrolls an input that the keyboard covers into view', () => {
  expect(focusInputAt(400)).toHaveBeenCalledWith({ y: 149 });
});

test('does not scroll for an input above the keyboard', () => {
  expect(focusInputAt(100)).not.toHaveBeenCalled();
});

test('scrolls an input that the pinned button covers into view', () => {
  expect(focusInputAt(240, 68)).toHaveBeenCalledWith({ y: 57 });
});
