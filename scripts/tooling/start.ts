/** `npm start [-- <options of expo start>]` */
import { run } from './commands';

// Offline, Expo asks its own servers for nothing, and still serves phones on the local network.
run(['expo start --go', ...process.argv.slice(2)].join(' '), {
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
});
