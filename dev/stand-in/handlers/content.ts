import { queryPosts } from '../filters';
import type { Handlers } from '../operation';
import {
  buildListHandler,
  buildMapHandler,
  createPost,
  deletePost,
  getPost,
  updatePost,
} from '../posts';
import { addRelation, removeRelation } from '../store';

export const contentHandlers: Handlers = {
  listClassifieds: buildListHandler('classified'),
  createClassified: (request) => createPost('classified', request),
  getClassified: getPost,
  updateClassified: updatePost,
  deleteClassified: deletePost,

  listListings: buildListHandler('listing'),
  getListingMarkers: buildMapHandler('listing'),
  countListings: ({ query, viewer }) => ({ count: queryPosts('listing', query, viewer).length }),
  createListing: (request) => createPost('listing', request),
  getListing: getPost,
  updateListing: updatePost,
  deleteListing: deletePost,

  listEvents: buildListHandler('event'),
  getEventMap: buildMapHandler('event'),
  createEvent: (request) => createPost('event', request),
  getEvent: getPost,
  updateEvent: updatePost,
  deleteEvent: deletePost,
  addAttendance: ({ viewer, id }) => addRelation('attendance', viewer, id),
  removeAttendance: ({ viewer, id }) => removeRelation('attendance', viewer, id),

  listProviders: buildListHandler('provider'),
  getProviderMap: buildMapHandler('provider'),
  createProvider: (request) => createPost('provider', request),
  getProvider: getPost,
  updateProvider: updatePost,
  deleteProvider: deletePost,

  listReviews: buildListHandler('review'),
  createReview: (request) => createPost('review', request),
  updateReview: updatePost,
  deleteReview: deletePost,

  listNews: buildListHandler('news'),
  createNewsItem: (request) => createPost('news', request),
  getNewsItem: getPost,
  updateNewsItem: updatePost,
  deleteNewsItem: deletePost,
};
