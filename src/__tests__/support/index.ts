export { sqliteDevice } from './fakes/sqlite';
export { eraseDevice, launchApp } from './launchApp';
