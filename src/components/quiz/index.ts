export { Choice } from './Choice';
export { ProgressTrack } from './ProgressTrack';
export { READINESS_WORDS } from './readiness';
