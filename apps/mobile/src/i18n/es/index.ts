import alert from './alert.json';
import auth from './auth.json';
import classified from './classified.json';
import common from './common.json';
import contact from './contact.json';
import event from './event.json';
import geocoding from './geocoding.json';
import glossary from './glossary.json';
import guide from './guide.json';
import home from './home.json';
import legal from './legal.json';
import listing from './listing.json';
import map from './map.json';
import moderation from './moderation.json';
import news from './news.json';
import notification from './notification.json';
import photo from './photo.json';
import profile from './profile.json';
import provider from './provider.json';
import question from './question.json';
import saved from './saved.json';
import search from './search.json';

export const es = {
  alert,
  auth,
  classified,
  common,
  contact,
  event,
  geocoding,
  glossary,
  guide,
  home,
  legal,
  listing,
  map,
  moderation,
  news,
  notification,
  photo,
  profile,
  provider,
  question,
  saved,
  search,
};
