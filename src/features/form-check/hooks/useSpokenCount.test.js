import { renderHook } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { createStore } from 'zustand/vanilla';
import { useSpokenCount } from './useSpokenCount';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

test('speaks the corrected count when a rep is withdrawn', () => {
  const store = createStore(() => ({ status: 'counting', reps: [{}, {}, {}] }));
  renderHook(() => useSpokenCount(store, false));

  store.setState({ reps: [{}, {}] });

  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['2']);
});
