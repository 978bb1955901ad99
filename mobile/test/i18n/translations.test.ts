import { LANGUAGES } from '@vieiro/common/languages';
import { findTranslationProblems } from '../../../common/test/findTranslationProblems';
import { createI18n } from '../../src/i18n/createI18n';
import { NAMESPACES } from '../../src/i18n/resources';

describe.each(Object.entries(NAMESPACES))('namespace %s', (_name, translations) => {
  it.each(LANGUAGES)('has every key, plural form and placeholder in %s', (language) => {
    expect(findTranslationProblems(translations.en, translations[language], language)).toEqual([]);
  });
});

it('uses the French singular for zero', () => {
  expect(createI18n('fr').t('guide:stageCount', { count: 0 })).toBe('0 étape');
});
