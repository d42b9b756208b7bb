import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import values from '../fixtures/format-1/values.json';
import { openDatabaseAsync } from './fakes/sqlite';
import { launchApp } from './launchApp';

/** Puts what a student saved in format version 1 on the device. */
export async function restoreFormat1() {
  const database = await openDatabaseAsync('user.db');
  await database.execAsync(readFileSync('src/__tests__/fixtures/format-1/user.sql', 'utf8'));
  for (const [key, value] of Object.entries(values)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
}

/** Restarts the app, and finds that student's favourites, notes and quiz result on the Me tab. */
export async function expectSavedDataWhole() {
  await launchApp({ url: '/me' });
  expect(await screen.findByText('check sign of a')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Slide rules, This topic/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Remove from favourites: Conic/ })).toBeVisible();
  expect(await screen.findByText(/^80% · Ready · 8 of 10 · [56] January 2027/)).toBeVisible();
  await screen.findByRole('heading', { name: 'Appearance' });
}
