import { createRef, useImperativeHandle } from 'react';
import { renderWithProviders } from './renderWithProviders';

/** Like `renderWithProviders`, for a hook. `result.current` is its latest return value. */
export async function renderHookWithProviders(useSubject, options) {
  const result = createRef();

  function HookScreen() {
    const value = useSubject();
    useImperativeHandle(result, () => value);
    return null;
  }

  return { result, ...(await renderWithProviders(HookScreen, options)) };
}
