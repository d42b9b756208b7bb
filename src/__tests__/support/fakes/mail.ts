import composer from 'expo-mail-composer/build/ExpoMailComposer';
import { Linking } from 'react-native';

const fail = () => Promise.reject(new Error('Refused'));
const ANSWERS = { rejects: fail, hangs: () => new Promise(() => {}) };
const answer = (how, value) => jest.fn(ANSWERS[how] ?? (async () => value));

/**
 * Sets how the native mail module and the system's link opener answer. Any of the three can also
 * be 'rejects' or 'hangs'. The libraries' own JavaScript runs for real.
 */
export function mailDevice({ available = true, status = 'sent', link = 'opens' } = {}) {
  composer.isAvailableAsync = answer(available, available);
  composer.composeAsync = answer(status, { status });
  Linking.openURL = answer(link, true);
  return {
    compose: composer.composeAsync,
    openLink: Linking.openURL,
  };
}
