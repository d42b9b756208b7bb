import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from './launchApp';

export const MESSAGE = ' x = 2 & y + 1 > 50% #3?\nما هذا؟ 😀\n&bcc=someone@example.com';

export const field = () => screen.getByLabelText('Message');
export const type = (text) => fireEvent.changeText(field(), text);

export async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Starts the app on the form, or kills and restarts it there. */
export async function openForm() {
  await launchApp({ url: '/feedback' });
  await screen.findByLabelText('Message');
}
