import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { launchApp } from '@/__tests__/support';
import { openTab, tap, typeInto } from '@/__tests__/support/controls';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const THEOREM = 'c squared equals a squared plus b squared';

it('opens a topic from the list and speaks whole sentences, maths included', async () => {
  await launchApp();
  await tap('Geometry', 'radio');
  await tap('Pythagorean theorem, Basic');
  expect(await screen.findByLabelText(/Call it c, and call the two shorter sides/)).toBeVisible();
  expect(screen.getByRole('img', { name: THEOREM })).toBeVisible();
  expect(await screen.findByRole('heading', { name: 'Common mistake' })).toBeVisible();
  expect(screen.getAllByTestId('figure')).toHaveLength(2);
});

it('covers the formulas and reveals them one at a time', async () => {
  await launchApp({ url: '/topic/pythagorean-theorem/summary' });
  await tap('Cover formulas');
  expect(screen.queryByRole('img', { name: THEOREM })).toBeNull();
  await tap("Tap to reveal: Pythagoras' theorem");
  expect(screen.getByRole('img', { name: THEOREM })).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Tap to reveal: Finding the hypotenuse' })
  ).toBeVisible();
  await tap('Show formulas');
  await tap('Cover formulas');
  expect(screen.queryByRole('img', { name: THEOREM })).toBeNull();
});

it('copies a formula, and does not claim a copy that failed', async () => {
  await launchApp({ url: '/topic/pythagorean-theorem/summary' });
  await tap("Copy formula: Pythagoras' theorem");
  expect(setStringAsync).toHaveBeenLastCalledWith('c^2 = a^2 + b^2');
  expect(await screen.findByText('Formula copied as LaTeX.')).toBeVisible();
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('refused'));
  await tap("Copy formula: Pythagoras' theorem");
  expect(await screen.findByText('The formula could not be copied.')).toBeVisible();
});

it('continues reading at the same section after a restart', async () => {
  await launchApp({ url: '/topic/pythagorean-theorem' });
  await tap('Summary', 'tab');
  await launchApp();
  await tap('Continue reading, Pythagorean theorem');
  expect(await screen.findByRole('tab', { name: 'Summary' })).toBeSelected();
});

it.each([
  '/topic/conic-sections/summary',
  '/topic/surds/examples/1',
  '/topic/surds/quiz/questions',
  '/tools/glossary',
])('leads a free student from %s to the Paywall, and shows nothing of it', async (url) => {
  await launchApp({ url });
  await tap('Close');
  expect(await screen.findByRole('button', { name: 'Unlock' })).toBeVisible();
  expect(screen.queryAllByTestId('formula')).toEqual([]);
});

it.each(['/topic/no-such-topic', '/topic/no-such-topic/notes', '/nowhere'])(
  'offers a way on from %s',
  async (url) => {
    await launchApp({ url });
    await tap('Browse topics');
    expect(await screen.findByRole('heading', { name: 'Topics' })).toBeVisible();
  }
);

it('searches as the student types, and shows recent topics under two characters', async () => {
  await launchApp({ url: '/topic/surds' });
  await screen.findByRole('tab', { name: 'Summary' });
  await tap('Back');
  await openTab('Search');
  await typeInto('Search topics', 'hyperbola');
  expect(
    await screen.findByRole('button', { name: /^Conic sections.*Pro, locked$/ })
  ).toBeVisible();
  await typeInto('Search topics', 'zzqqxx');
  expect(screen.getByText('No topics found')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open the Glossary' })).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Search topics'), ' p ');
  await waitFor(() => expect(screen.getByText('Recent topics')).toBeVisible());
  expect(screen.getByRole('button', { name: /^Surds, Algebra/ })).toBeVisible();
});
