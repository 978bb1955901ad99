import account from './account';
import book from './book';
import common from './common';
import home from './home';
import routes from './routes';

/** Translations by namespace, then by language. English defines the keys. */
export const NAMESPACES = {
  account,
  book,
  common,
  home,
  routes,
};

type Namespaces = typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}
