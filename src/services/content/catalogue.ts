import { catalogueSchema } from '@/types/library';
import { CATEGORIES, type Category, type TopicListing } from '@/types/topic';

import catalogueJson from '../../../assets/content/catalogue.json';

const catalogue = catalogueSchema.parse(catalogueJson);
const listingsById = new Map(catalogue.topics.map((topic) => [topic.id, topic]));

export const CONTENT_DIGEST = catalogue.digest;

/** Names this exact content in a report of a mistake. */
export const CONTENT_VERSION = `${catalogue.version} (${catalogue.digest.slice(0, 8)})`;

export const TOPICS_BY_CATEGORY = Object.fromEntries(
  CATEGORIES.map((category) => [
    category,
    catalogue.topics.filter((topic) => topic.category === category),
  ])
) as Record<Category, TopicListing[]>;

export function findListing(topicId: string): TopicListing | undefined {
  return listingsById.get(topicId);
}

/** Leaves out topics that have been withdrawn. */
export function findListings(topicIds: string[]): TopicListing[] {
  return topicIds.flatMap((id) => listingsById.get(id) ?? []);
}

export function listingAfter(topic: TopicListing): TopicListing | undefined {
  return catalogue.topics.find(({ order }) => order > topic.order);
}
