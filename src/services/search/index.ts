export { buildSearchIndex } from './build';
export { foldText } from './fold';
export { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, searchTopics } from './rank';
