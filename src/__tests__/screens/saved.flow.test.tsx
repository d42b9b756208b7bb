import { screen } from '@testing-library/react-native';

import { launchApp, sqliteDevice } from '@/__tests__/support';
import { tap, typeInto } from '@/__tests__/support/controls';

const NOTES = '/topic/quadratic-equations/notes';

async function noteAfterRestart() {
  await launchApp({ url: NOTES });
  return (await screen.findByLabelText('Note')).props.value;
}

async function writeNote(text: string) {
  await launchApp({ url: NOTES });
  await typeInto('Note', text);
}

it('keeps a note exactly as typed, even if the app is killed straight after', async () => {
  const text = "\n  '); DROP TABLE notes; -- 😀\r\nما هذا؟ 50%";
  await writeNote(text);
  expect(await noteAfterRestart()).toBe(text);
  await launchApp({ url: '/me' });
  expect(await screen.findByText("'); DROP TABLE notes; -- 😀")).toBeVisible();
});

it('keeps the text after a NUL character in a paste', async () => {
  await writeNote('the coe\0cient of x');
  expect(await noteAfterRestart()).toBe('the coe\uFFFDcient of x');
});

it('removes a blank note without asking', async () => {
  await writeNote('check sign of a');
  await typeInto('Note', ' \n');
  await launchApp({ url: '/me' });
  expect(await screen.findByText(/^No notes yet/)).toBeVisible();
});

it('asks before Delete, and returns once the note is gone', async () => {
  await writeNote('check sign of a');
  await tap('Delete');
  await tap('Keep note');
  expect(await noteAfterRestart()).toBe('check sign of a');
  await tap('Delete');
  await tap('Delete note');
  expect(await screen.findByRole('heading', { name: 'Topics' })).toBeVisible();
  expect(await noteAfterRestart()).toBe('');
});

it('keeps a long paste whole, says how much to cut, and asks before leaving', async () => {
  await writeNote('😀'.repeat(5000));
  await typeInto('Note', '😀'.repeat(5012));
  expect(screen.getByText(/Cut 12 to save it/)).toBeVisible();
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('😀'.repeat(5012));
  await tap('Back');
  await tap('Leave');
  expect(await screen.findByRole('heading', { name: 'Topics' })).toBeVisible();
  expect(await noteAfterRestart()).toBe('😀'.repeat(5000));
});

it('keeps the text on screen when the disk is full, and saves it on a retry', async () => {
  await writeNote('first');
  void sqliteDevice.fail({ matching: /INTO notes/ });
  await typeInto('Note', 'first and second');
  expect(await screen.findByText(/^Not saved: your device/)).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('first and second');
  await tap('Try again');
  expect(await noteAfterRestart()).toBe('first and second');
});

it('keeps the earlier text when the app is killed during a save', async () => {
  await writeNote('first');
  void sqliteDevice.hang({ matching: /INTO notes/ });
  await typeInto('Note', 'first!');
  expect(screen.queryByText(/· Saved/)).toBeNull();
  expect(await noteAfterRestart()).toBe('first');
});

it('lists a locked favourite after a restart, and keeps it off the formula sheet', async () => {
  await launchApp({ url: '/search' });
  await typeInto('Search topics', 'conic sections');
  await tap(/^Add to favourites: Conic sections/);
  await typeInto('Search topics', 'pythagora');
  await tap('Add to favourites: Pythagorean theorem');
  await launchApp({ url: '/me' });
  expect(await screen.findByRole('button', { name: /^Conic sections.*locked$/ })).toBeVisible();
  await tap('My formula sheet');
  expect(await screen.findByRole('heading', { name: 'Pythagorean theorem' })).toBeVisible();
  expect(screen.getByText('Pro adds 1 topic to this sheet.')).toBeVisible();
  expect(screen.queryByText(/conic/i)).toBeNull();
});

it('leaves the star empty and says so when a favourite cannot be stored', async () => {
  await launchApp({ url: '/topic/surds' });
  void sqliteDevice.fail({ matching: /INTO favourites/ });
  await tap('Add to favourites: Surds');
  expect(await screen.findByText(/favourite could not be saved/)).toBeVisible();
  await tap('Add to favourites: Surds');
  expect(
    await screen.findByRole('button', { name: 'Remove from favourites: Surds' })
  ).toBeVisible();
});

it('lists the five newest notes, and the rest on request', async () => {
  const ids = ['surds', 'ratio', 'circles', 'radians', 'vectors', 'sequences', 'logarithms'];
  await launchApp();
  const { saveNote } = jest.requireActual('@/services/database/notes');
  for (const id of ids) {
    await saveNote(id, id, `about ${id}`);
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
  const listed = () => screen.getAllByText(/^about /).map(({ props }) => props.children.slice(6));
  await launchApp({ url: '/me' });
  await screen.findByText('about logarithms');
  expect(listed()).toEqual(ids.slice(2).reverse());
  await tap('More notes');
  await screen.findByText('about surds');
  expect(listed()).toEqual([...ids].reverse());
  expect(screen.queryByRole('button', { name: 'More notes' })).toBeNull();
});

it('says when the saved lists cannot be read, and shows them on a retry', async () => {
  await launchApp({ url: '/me' });
  await screen.findByText(/^No notes yet/);
  await tap(/^Contact us/);
  void sqliteDevice.fail({ matching: /FROM notes ORDER/ });
  await tap('Back');
  await tap('Try again');
  expect(await screen.findByText(/^No notes yet/)).toBeVisible();
});
