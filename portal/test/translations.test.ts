import { LANGUAGES } from '@vieiro/common/languages';
import { describe, expect, it } from 'vitest';
import { findTranslationProblems } from '../../common/test/findTranslationProblems';
import { NAMESPACES } from '../src/i18n/resources';

describe.each(Object.entries(NAMESPACES))('portal namespace %s', (_name, texts) => {
  it.each(LANGUAGES)('is complete in %s', (language) => {
    expect(findTranslationProblems(texts.en, texts[language], language)).toEqual([]);
  });
});
