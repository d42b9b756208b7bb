import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control with this name once it is there, and lets what it starts settle. */
export async function tap(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function typeInto(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const openTab = (name: string) => tap(new RegExp(`^${name}(, tab|$)`), /button|tab/);
