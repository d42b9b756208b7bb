import { act, fireEvent, screen } from '@testing-library/react-native';
import clipboard from 'expo-clipboard/build/ExpoClipboard';
import { Platform } from 'react-native';

import { mailDevice } from '../support/fakes/mail';
import { field, MESSAGE, openForm, press, type } from '../support/feedbackForm';

const OPENED = 'Your mail app was opened';
const UNANSWERED = /No answer from your mail app/;

async function send(device) {
  const fakes = mailDevice(device);
  await openForm();
  type(MESSAGE);
  await press('Send');
  return fakes;
}

/** Sends through a composer that stays open until the test answers for it. */
async function sendAndWait() {
  const fakes = mailDevice();
  const composer = {};
  fakes.compose.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(composer, { resolve, reject }))
  );
  await openForm();
  type(MESSAGE);
  await press('Send');
  await screen.findByText(UNANSWERED);
  return { ...fakes, ...composer };
}

describe('sending feedback', () => {
  it('hands the composer exactly what the preview shows', async () => {
    const { compose } = mailDevice({ status: 'cancelled' });
    await openForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Feedback' }));
    type(MESSAGE);
    await press(/Preview the email/);
    await press('Send');
    await screen.findByText(/Cancelled/);

    const [[{ recipients, subject, body }]] = compose.mock.calls;
    const platform = Platform.OS === 'ios' ? 'iOS' : 'Android';
    expect(recipients).toEqual(['feedback@example.com']);
    expect(subject).toBe('Maths Tutor Reference: Feedback');
    expect(body.replace(/\d+\.\d+\.\d+/, 'N')).toBe(
      `${MESSAGE}\n\n---\nApp version: N\nPlatform: ${platform}`
    );
    for (const text of [recipients[0], subject, body]) {
      expect(screen.getByText(text, { normalizer: String })).toBeOnTheScreen();
    }
  });

  it('sends the message alone when the switch is off', async () => {
    const { compose } = mailDevice({ status: 'cancelled' });
    await openForm();
    type(MESSAGE);
    fireEvent(screen.getByLabelText('Include app version and platform'), 'valueChange', false);
    await press('Send');
    await screen.findByText(/Cancelled/);
    expect(compose.mock.calls[0][0].body).toBe(MESSAGE);
  });

  it.each([
    Platform.OS === 'ios'
      ? [{ status: 'sent' }, 'Sent. Thank you', '']
      : [{ status: 'sent' }, OPENED, MESSAGE],
    [{ status: 'saved' }, 'Saved in Mail’s drafts', MESSAGE],
    [{ status: 'cancelled' }, 'Cancelled. Your draft is still here.', MESSAGE],
    [{ status: 'rejects' }, OPENED, MESSAGE],
    [{ status: 'rejects', link: 'rejects' }, 'No mail app could be opened', MESSAGE],
    [{ available: false }, OPENED, MESSAGE],
    [{ available: false, link: 'rejects' }, 'No mail app could be opened', MESSAGE],
    [{ available: 'hangs' }, UNANSWERED, MESSAGE],
  ])('with %j says "%s", and clears the draft only if sent', async (device, words, draft) => {
    await send(device);
    await screen.findByText(words);
    await openForm();
    expect(field().props.value).toBe(draft);
  });

  it('lets the student go back to editing, or confirm and clear the draft', async () => {
    await send({ available: false });
    await press('Back to editing');
    expect(field().props.value).toBe(MESSAGE);
    await press('Send');
    await press('I have sent it');
    expect(screen.getByText('Thank you')).toBeOnTheScreen();
    await openForm();
    expect(field().props.value).toBe('');
  });

  it('opens one composer for a double tap', async () => {
    const { compose } = mailDevice({ status: 'cancelled' });
    await openForm();
    type(MESSAGE);
    const button = screen.getByRole('button', { name: 'Send' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    fireEvent.press(button);
    await screen.findByText(/Cancelled/);
    expect(compose).toHaveBeenCalledTimes(1);
  });

  it('can send again when the composer never answers', async () => {
    const { compose } = await sendAndWait();
    expect(screen.getByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
    compose.mockResolvedValue({ status: 'cancelled' });
    await press('Send');
    await screen.findByText(/Cancelled/);
    expect(compose).toHaveBeenCalledTimes(2);
  });

  it('takes the answer of a composer that stayed open for long', async () => {
    const { resolve } = await sendAndWait();
    await act(async () => resolve({ status: 'sent' }));
    expect(screen.getByText(Platform.OS === 'ios' ? 'Sent. Thank you' : OPENED)).toBeOnTheScreen();
  });

  it.each([
    ['says "sent"', ({ resolve }) => resolve({ status: 'sent' })],
    ['rejects', ({ reject }) => reject(new Error('Failed'))],
  ])('keeps newer words and opens nothing when an old composer %s', async (_, answer) => {
    const composer = await sendAndWait();
    type('A newer message');
    await act(async () => answer(composer));
    expect(field().props.value).toBe('A newer message');
    expect(composer.openLink).not.toHaveBeenCalled();
  });

  it('says "Copied" only when the copy worked', async () => {
    const copy = jest.fn().mockRejectedValueOnce(new Error('Refused')).mockResolvedValue(true);
    clipboard.setStringAsync = copy;
    await send({ available: false, link: 'rejects' });
    await press('Copy text');
    await screen.findByText(/Copying failed/);
    expect(screen.queryByText(/Copied/)).toBeNull();
    expect(screen.getByText('feedback@example.com').props.selectable).toBe(true);

    await press('Copy text');
    await screen.findByText(/Copied/);
    expect(copy.mock.lastCall[0]).toContain(
      `To: feedback@example.com\nSubject: Maths Tutor Reference: Question\n\n${MESSAGE}`
    );
  });
});
