export { sqliteDevice } from './fakes/sqlite';
export { eraseDevice, launchApp } from './launchApp';
export { startTrial } from './startTrial';
