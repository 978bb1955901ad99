import account from './account';
import common from './common';
import content from './content';
import credits from './credits';
import diary from './diary';
import emergency from './emergency';
import explore from './explore';
import feedback from './feedback';
import guide from './guide';
import listings from './listings';
import map from './map';
import more from './more';
import plan from './plan';
import resource from './resource';
import walk from './walk';
import weather from './weather';

/** Translations by namespace, then by language. English defines the keys. */
export const NAMESPACES = {
  account,
  common,
  content,
  credits,
  diary,
  emergency,
  explore,
  feedback,
  guide,
  listings,
  map,
  more,
  plan,
  resource,
  walk,
  weather,
};

type Namespaces = typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}
