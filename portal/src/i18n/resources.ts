import account from './account';
import common from './common';
import home from './home';

/** Translations by namespace, then by language. English defines the keys. */
export const NAMESPACES = {
  account,
  common,
  home,
};

type Namespaces = typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}
