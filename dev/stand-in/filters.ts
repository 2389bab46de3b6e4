import type { PostType } from '@/api/generated';

import type { Query } from './operation';
import { hasRelation, type Post, store, type StoredUser } from './store';
import { matchesText } from './textSearch';
import { buildView, isVisible } from './views';

const KM_PER_DEGREE = 111.2;
const UNLISTED_STATUSES = ['draft', 'pending', 'hidden', 'sold', 'rented_sold'];
const TEXT_FIELDS = ['title', 'name', 'headline', 'summary', 'body', 'description', 'neighborhood'];

function isInBounds(post: Post, bounds: unknown): boolean {
  const [south = 0, west = 0, north = 0, east = 0] = String(bounds).split(',').map(Number);
  const [lat, lng] = [Number(post.lat), Number(post.lng)];
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** An equirectangular approximation. */
function measureDistanceKm(post: Post, lat: number, lng: number): number {
  const lngDifference = (Number(post.lng) - lng) * Math.cos((lat * Math.PI) / 180);
  return Math.hypot(Number(post.lat) - lat, lngDifference) * KM_PER_DEGREE;
}

/** Any other query parameter must equal the field of the same name. */
const predicates: Record<string, (post: Post, value: unknown) => boolean | undefined> = {
  q: (post, text) => matchesText(TEXT_FIELDS.map((name) => post[name]).join(' '), text),
  city: (post, city) => !post.city || post.city === city,
  bounds: isInBounds,
  radiusKm: (post, radiusKm) => Number(post.distanceKm) <= Number(radiusKm),
  minPrice: (post, price) => Number(post.price) >= Number(price),
  maxPrice: (post, price) => Number(post.price) <= Number(price),
  minBedrooms: (post, count) => Number(post.bedrooms) >= Number(count),
  free: (post, isFree) => !post.price === isFree,
  noLocalGuarantor: (post, isSet) =>
    !isSet || post.acceptedGuarantees?.some((name) => ['none', 'deposit'].includes(name)),
  unanswered: (post, isSet) => !isSet || post.answerCount === 0,
  trusted: (post, isSet) => !isSet || post.trusted === true,
  going: (post, isSet) => !isSet || post.isGoing === true,
  language: (post, language) => post.languages?.includes(String(language)),
  endsAfter: (post, time) => Date.parse(String(post.endAt)) > Date.parse(String(time)),
  startsBefore: (post, time) => Date.parse(String(post.startAt)) < Date.parse(String(time)),
};

/** Ascending keys, by `sort` parameter or else by post type. Without one, the newest is first. */
const sortKeys: Record<string, (post: Post) => number> = {
  price: (post) => Number(post.price),
  price_desc: (post) => -Number(post.price),
  distance: (post) => Number(post.distanceKm),
  provider: (post) => -Number(post.ratingAvg),
  answer: (post) => -Number(post.upvotes),
  event: (post) => Date.parse(String(post.startAt)),
  guide: (post) => Number(post.insertionIndex),
};

/** The views of the posts of `type` that match the query parameters of a list operation. */
export function queryPosts(type: PostType, query: Query, viewer?: StoredUser): Post[] {
  const { cursor, limit, sort, lat, lng, ...filters } = query;
  const getSortKey = sortKeys[String(sort)] ?? sortKeys[type] ?? (() => 0);
  const matchesFilters = (post: Post): boolean =>
    Object.entries(filters)
      .filter(([, value]) => value !== undefined)
      .every(([name, value]) =>
        predicates[name] ? predicates[name](post, value) : post[name] === value,
      );
  return store.posts
    .findAll({ type })
    .filter((post) => !hasRelation('block', viewer, post.authorId))
    .map((post) => ({
      ...buildView(post, viewer),
      distanceKm: lat === undefined ? undefined : measureDistanceKm(post, Number(lat), Number(lng)),
    }))
    .filter((post) =>
      filters.status ? isVisible(post, viewer) : !UNLISTED_STATUSES.includes(post.status),
    )
    .filter(matchesFilters)
    .sort((a, b) => getSortKey(a) - getSortKey(b));
}
