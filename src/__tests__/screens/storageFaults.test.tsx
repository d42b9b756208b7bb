import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, sqliteDevice } from '@/__tests__/support';
import { tap, typeInto } from '@/__tests__/support/controls';
import { openDatabaseAsync } from '@/__tests__/support/fakes/sqlite';
import { expectSavedDataWhole, restoreFormat1 } from '@/__tests__/support/savedData';

import catalogue from '../../../assets/content/catalogue.json';
import documents from '../../../assets/content/documents.json';

const FAILURE = 'Your saved data could not be opened';
const ran = (pattern: RegExp) => sqliteDevice.statements.some((sql) => pattern.test(sql));
const contentStored = () =>
  waitFor(() => expect(ran(/INTO loaded/)).toBe(true), { timeout: 60_000 });
const query = async (name: string, sql: string) => (await openDatabaseAsync(name)).getAllAsync(sql);

// The bundle is the device's edge here: a test swaps its contents, as an app update would.
const released = { catalogue: { ...catalogue }, documents: [...documents] };
function install(release) {
  Object.assign(catalogue, release.catalogue);
  documents.splice(0, documents.length, ...release.documents);
}
afterEach(() => install(released));

/** A release that withdraws Surds, retitles Quadratic equations and adds a topic. */
function nextRelease() {
  const [, , model] = released.documents.find(
    ([kind, id]) => kind === 'topic' && id === 'factorising'
  );
  const added = { ...JSON.parse(model), id: 'abacus', title: 'The abacus', order: 999 };
  const topics = [...released.catalogue.topics, added]
    .filter(({ id }) => id !== 'surds')
    .map((topic) =>
      topic.id === 'quadratic-equations' ? { ...topic, title: 'Quadratics' } : topic
    );
  const kept = released.documents.filter(([, id]) => id !== 'surds');
  return {
    catalogue: { version: 2, digest: 'next', topics },
    documents: [...kept, ['topic', 'abacus', JSON.stringify(added)]],
  };
}

it('opens everything that was stored in format version 1', async () => {
  await restoreFormat1();
  await launchApp({ url: '/topic/quadratic-equations/notes' });
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('check sign of a\nb² − 4ac 😀');
  await expectSavedDataWhole();
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '125%' })).toBeChecked();
  await tap(/^Slide rules/);
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
    'This topic is not in the library'
  );
  await launchApp();
  await tap('Continue reading, Inequalities');
  expect(await screen.findByRole('tab', { name: 'Summary' })).toBeSelected();
  await launchApp({ url: '/feedback' });
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('An unsent message 😀');
  expect(screen.getByText('Surds: Conjugates')).toBeVisible();
  await launchApp({ url: '/tools/calculator' });
  expect(await screen.findByText(/123×456/)).toBeVisible();
});

it('stores the content once, and reads a topic from SQLite on the next launch', async () => {
  await launchApp();
  await contentStored();
  await launchApp({ url: '/topic/surds' });
  await screen.findByRole('tab', { name: 'Summary' });
  expect([ran(/INSERT/), ran(/SELECT json FROM documents/)]).toEqual([false, true]);
});

it('loses no note, old or new, when killed during the first content load', async () => {
  await restoreFormat1();
  const stuck = sqliteDevice.hang({ matching: /INTO documents/, nth: 3 });
  await launchApp({ url: '/topic/factorising/notes' });
  await stuck;
  await typeInto('Note', 'written meanwhile');
  sqliteDevice.kill();
  expect(await query('content.db', 'SELECT id FROM documents')).toEqual([]);
  await expectSavedDataWhole();
  expect(screen.getByText('written meanwhile')).toBeVisible();
  await contentStored();
});

it('keeps notes and favourites through an update that is killed half-way and then finishes', async () => {
  await restoreFormat1();
  await launchApp({ url: '/topic/surds/notes' });
  await typeInto('Note', 'rationalise');
  await contentStored();
  install(nextRelease());
  const stuck = sqliteDevice.hang({ matching: /INTO documents/, nth: 3 });
  await launchApp();
  await stuck;
  sqliteDevice.kill();
  expect(await query('content.db', 'SELECT id FROM documents')).toHaveLength(
    released.documents.length
  );

  await expectSavedDataWhole();
  expect(screen.getByRole('button', { name: 'Quadratics, check sign of a' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Surds, rationalise' })).toBeVisible();
  await contentStored();
  await launchApp({ url: '/topic/abacus' });
  expect(await screen.findByRole('tab', { name: 'Summary' })).toBeVisible();
});

it('stores nothing from a bundle with a malformed document', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  install({ ...released, documents: [...released.documents, ['topic', 'broken', '{"id":1}']] });
  await launchApp();
  await waitFor(() => expect(warn).toHaveBeenCalled(), { timeout: 60_000 });
  expect(await query('content.db', 'SELECT id FROM documents')).toEqual([]);
  warn.mockRestore();
});

it('still shows topics when the disk is too full to store them', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await restoreFormat1();
  const full = sqliteDevice.fail({ matching: /INTO documents/ });
  await launchApp();
  await full;
  await tap(/^Laws of indices/);
  expect(await screen.findByRole('tab', { name: 'Summary' })).toBeVisible();
  await expectSavedDataWhole();
  warn.mockRestore();
});

it('still shows a topic whose stored copy is damaged', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await launchApp();
  await contentStored();
  const damaged = sqliteDevice.fail({ matching: /SELECT json/ }, 'disk image is malformed');
  await launchApp({ url: '/topic/surds' });
  await damaged;
  expect(await screen.findByRole('tab', { name: 'Summary' })).toBeVisible();
  warn.mockRestore();
});

it('repeats a migration whole after being killed just before its commit', async () => {
  const stuck = sqliteDevice.hang({ matching: /COMMIT/ });
  await launchApp();
  await stuck;
  await launchApp({ url: '/topic/surds/notes' });
  await typeInto('Note', 'works');
  expect(await screen.findByText(/· Saved/)).toBeVisible();
});

it('upgrades format 1 whole after being killed part-way', async () => {
  await restoreFormat1();
  const stuck = sqliteDevice.hang({ matching: /COMMIT/ });
  await launchApp();
  await stuck;
  sqliteDevice.kill();
  expect(await query('user.db', 'PRAGMA user_version')).toEqual([{ user_version: 1 }]);
  await expectSavedDataWhole();
  expect(await query('user.db', 'PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});

it('explains a database that will not open, and opens it whole on a retry', async () => {
  await restoreFormat1();
  void sqliteDevice.fail({ matching: /OPEN user/ }, 'unable to open database file');
  await launchApp();
  expect(await screen.findByText(FAILURE)).toBeVisible();
  await tap('Try again');
  expect(await screen.findByRole('heading', { name: 'Topics' })).toBeVisible();
  await expectSavedDataWhole();
});

it('leaves data from a newer release untouched', async () => {
  await restoreFormat1();
  await query('user.db', 'PRAGMA user_version = 99');
  await launchApp();
  expect(await screen.findByText(/newer version of the app/)).toBeVisible();
  expect(await query('user.db', 'SELECT id FROM notes')).toHaveLength(2);
});

it.each(['{"theme":', 'null', '[{"topicId":7}]'])(
  'starts with %s in its settings, and keeps the draft',
  async (junk) => {
    await restoreFormat1();
    for (const name of ['appearance', 'visits', 'entitlement'])
      await AsyncStorage.setItem(`${name}.v1`, junk);
    await expectSavedDataWhole();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
    await tap(/^Contact us/);
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('An unsent message 😀');
  }
);

it('starts when the device cannot read a stored value at all', async () => {
  await restoreFormat1();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  await expectSavedDataWhole();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

it('offers a way back and a report when a screen crashes', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp();
  await contentStored();
  await query(
    'content.db',
    `UPDATE documents SET json = json_set(json, '$.formulas', json('{}')) WHERE id = 'surds'`
  );
  await launchApp({ url: '/topic/surds' });
  expect(await screen.findByText('This screen stopped working')).toBeVisible();
  await tap('Report the problem');
  expect(await screen.findByText(/^Surds: The Topic screen stopped/)).toBeVisible();
  await tap('Back');
  await tap('Go back');
  expect(await screen.findByRole('heading', { name: 'Topics' })).toBeVisible();
  logged.mockRestore();
});
