import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, sqliteDevice, startTrial } from '@/__tests__/support';
import { tap, typeInto } from '@/__tests__/support/controls';

const store = () => jest.requireActual('@/store').useStore;

async function open(url: string) {
  await startTrial();
  await launchApp({ url });
}

/** Answers from the present question on, right or wrong as listed. */
async function answer(outcomes: boolean[]) {
  for (const right of outcomes) {
    const choices = await screen.findAllByTestId('choice');
    const { questions, position } = store().getState().quizRun;
    const pick = (questions[position].correctIndex + (right ? 0 : 1)) % 4;
    await act(async () => fireEvent.press(choices[pick]));
    expect(screen.getByRole('heading', { name: right ? 'Correct' : 'Not quite' })).toBeVisible();
    await tap(/^(Next question|See result)$/);
  }
}

const EIGHT_OF_TEN = [true, false, true, true, true, true, false, true, true, true];

it('rates a quiz, lists the questions missed, and retries from the start', async () => {
  await open('/topic/pythagorean-theorem/quiz');
  await tap('Start quiz');
  await answer(EIGHT_OF_TEN);
  expect(await screen.findByText('80%')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Ready' })).toBeVisible();
  expect(screen.getAllByText(/^Answer:/, { includeHiddenElements: true })).toHaveLength(2);
  await tap('Retry');
  expect(await screen.findByText('Question 1 of 10')).toBeVisible();
  await launchApp({ url: '/me' });
  expect(await screen.findAllByText(/^80% · Ready/)).toHaveLength(1);
});

it('discards a quiz that is left half-way', async () => {
  await open('/topic/pythagorean-theorem/quiz');
  await tap('Start quiz');
  await answer([true, true]);
  await tap('Back');
  await tap('Start quiz');
  expect(await screen.findByText('Question 1 of 10')).toBeVisible();
  await launchApp({ url: '/me' });
  expect(await screen.findByText(/^No quiz results yet/)).toBeVisible();
});

it('lets a running quiz finish after Pro ends, and saves it again if the disk was full', async () => {
  await open('/topic/pythagorean-theorem/quiz/questions');
  await answer(EIGHT_OF_TEN.slice(0, 3));
  const entitlement = { ...store().getState().entitlement, isPro: false, state: 'expired' };
  act(() => store().setState({ entitlement }));
  void sqliteDevice.fail({ matching: /INTO quiz_attempts/ });
  await answer(EIGHT_OF_TEN.slice(3));
  await tap('Save again');
  expect(screen.queryByText(/could not be saved/)).toBeNull();
  await tap('Retry');
  expect(await screen.findByRole('button', { name: 'Close' })).toBeVisible();
  await launchApp({ url: '/me' });
  expect(await screen.findByText(/^80% · Ready/)).toBeVisible();
});

it('reveals a solved example one step at a time, or all at once', async () => {
  await open('/topic/pythagorean-theorem/examples');
  await tap(/^Area of an isosceles triangle/);
  await screen.findByText(/perimeter of 64 cm/);
  expect(screen.queryAllByText(/^Step \d/)).toHaveLength(0);
  await tap('Next step');
  expect(screen.getAllByText(/^Step \d/)).toHaveLength(1);
  await tap('Show all');
  expect(screen.getAllByText(/^Step \d/)).toHaveLength(4);
  expect(screen.queryByRole('button', { name: 'Next step' })).toBeNull();
});

it('finds a glossary term and follows it to its topic', async () => {
  await open('/tools/glossary');
  await typeInto('Search the glossary', 'PYTHAGOREAN TRIPLE');
  await tap('Pythagorean theorem', 'link');
  expect(await screen.findByRole('tab', { name: 'Explanation' })).toBeSelected();
});

it.each(['examples', 'tips', 'quiz'])(
  'shows a free student only a teaser for %s',
  async (section) => {
    await launchApp({ url: `/topic/pythagorean-theorem/${section}` });
    expect(await screen.findByRole('button', { name: 'Unlock' })).toBeVisible();
    expect(screen.queryByText(/ladder|Babylonian|Start quiz/)).toBeNull();
  }
);
