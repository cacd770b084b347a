import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control with `role` and `name`, and waits for the updates that follow at once. */
export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
