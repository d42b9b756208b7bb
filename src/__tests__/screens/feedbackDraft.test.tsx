import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { mailDevice } from '../support/fakes/mail';
import { field, MESSAGE, openForm, press, type } from '../support/feedbackForm';

const AREA = { topicId: 'circles', topicTitle: 'Circles', item: 'Area', contentVersion: '7' };
const SINE = { topicId: 'sine-rule', topicTitle: 'Sine rule', contentVersion: '7' };

const store = () => jest.requireActual('@/store').useStore.getState();
const report = (context) => act(async () => store().startReport(context));

describe('the feedback form', () => {
  it('refuses a short message only on Send, and announces why', async () => {
    const { compose } = mailDevice();
    await openForm();
    type('  Hi 😀 ');
    expect(screen.getByText('4 / 2,000')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();

    await press('Send');
    const error = 'Write at least 10 characters: 6 more to go.';
    expect(screen.getByRole('alert', { name: error })).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error);
    expect(compose).not.toHaveBeenCalled();
  });

  it('keeps a long paste whole, even over a restart, and says how much to cut', async () => {
    const { compose } = mailDevice();
    await openForm();
    type('😀'.repeat(3500));
    await openForm();
    expect(field().props.value).toBe('😀'.repeat(3500));
    expect(screen.getByRole('alert', { name: /Cut 1,500 characters/ })).toBeOnTheScreen();
    await press('Send');
    expect(compose).not.toHaveBeenCalled();
  });
});

describe('the feedback draft', () => {
  it('survives a kill straight after a keystroke, with its category and report', async () => {
    await openForm();
    await report(AREA);
    fireEvent.press(screen.getByRole('radio', { name: 'Feedback' }));
    type(MESSAGE);
    await openForm();
    expect(field().props.value).toBe(MESSAGE);
    expect(screen.getByRole('radio', { name: 'Feedback' })).toBeChecked();
    expect(screen.getByText('Circles: Area')).toBeOnTheScreen();
  });

  it('keeps the message when the settings stored beside it are damaged', async () => {
    const damaged = { message: MESSAGE, category: 'praise', context: 3 };
    await AsyncStorage.setItem('feedbackDraft.v1', JSON.stringify(damaged));
    await openForm();
    expect(field().props.value).toBe(MESSAGE);
  });

  it('warns for as long as it cannot be saved', async () => {
    await openForm();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    type(MESSAGE);
    await screen.findByText(/could not be saved/);
    expect(field().props.value).toBe(MESSAGE);
    await act(async () => type(`${MESSAGE}!`));
    expect(screen.queryByText(/could not be saved/)).toBeNull();
  });

  it('is discarded only after a question', async () => {
    await openForm();
    type(MESSAGE);
    await press('Discard draft');
    await press('Keep writing');
    expect(field().props.value).toBe(MESSAGE);
    await press('Discard draft');
    await press('Discard');
    await openForm();
    expect(field().props.value).toBe('');
  });
});

describe('starting a report', () => {
  it('names the item as a problem, and the student can remove that', async () => {
    await openForm();
    await report(AREA);
    await press(/Preview the email/);
    expect(screen.getByRole('radio', { name: 'Problem' })).toBeChecked();
    expect(screen.getByText(/Item: Area/)).toBeOnTheScreen();
    await press('Remove report details');
    expect(screen.queryByText(/Circles|Area|Content version/)).toBeNull();
  });

  it.each([
    [['Keep my draft'], MESSAGE, 'Circles: Area'],
    [['Use its text for this report'], MESSAGE, 'Sine rule'],
    [['Discard it and report', 'Discard'], '', 'Sine rule'],
    [['Discard it and report', 'Keep writing'], MESSAGE, 'Circles: Area'],
  ])('changes an unsent draft only as %j says', async (choices, message, about) => {
    await openForm();
    await report(AREA);
    type(MESSAGE);
    await report(SINE);
    expect(store().draft).toMatchObject({ message: MESSAGE, context: AREA });
    for (const choice of choices) await press(choice);
    expect(field().props.value).toBe(message);
    expect(screen.getByText(about)).toBeOnTheScreen();
  });

  it('carries on without a question when the draft is about the same item', async () => {
    await openForm();
    await report(AREA);
    type(MESSAGE);
    await report({ ...AREA });
    expect(screen.queryByText('You have an unsent draft')).toBeNull();
    expect(field().props.value).toBe(MESSAGE);
  });

  it.each([
    ['forgets a report that was left unwritten', '', null],
    ['keeps a report that has words', MESSAGE, AREA],
  ])('%s on leaving', async (_, message, context) => {
    await openForm();
    await report(AREA);
    type(message);
    await press('Back');
    await openForm();
    expect(store().draft).toMatchObject({ message, context });
  });
});
