export {
  CONTENT_VERSION,
  findListing,
  findListings,
  listingAfter,
  TOPICS_BY_CATEGORY,
} from './catalogue';
export {
  readGlossary,
  readGlyphs,
  readPractice,
  readSearchIndex,
  readTopicDocument,
  type Printable,
} from './library';
