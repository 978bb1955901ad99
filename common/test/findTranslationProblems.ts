interface TranslationTree {
  [key: string]: string | TranslationTree;
}

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenTree(tree: TranslationTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTree(value, `${prefix}${key}.`),
  );
}

/** A singular may spell out its count, so that placeholder is optional. */
function listPlaceholders(text: string): string {
  const placeholders = new Set(text.match(/{{.+?}}/g));
  placeholders.delete('{{count}}');
  return [...placeholders].sort().join();
}

/** Compares `translated` with the English tree, expanding plural keys to the forms of `language`. */
export function findTranslationProblems(
  english: TranslationTree,
  translated: TranslationTree,
  language: string,
): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedTexts = new Map(
    flattenTree(english).flatMap(([key, text]): [string, string][] =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => [key.replace(PLURAL_SUFFIX, `_${category}`), text])
        : [[key, text]],
    ),
  );
  const texts = new Map(flattenTree(translated));
  const problems = [...texts.keys()]
    .filter((key) => !expectedTexts.has(key))
    .map((key) => `${key} is not in English`);
  for (const [key, englishText] of expectedTexts) {
    const text = texts.get(key);
    if (!text?.trim()) problems.push(`${key} is missing`);
    else if (listPlaceholders(text) !== listPlaceholders(englishText)) {
      problems.push(`${key} has other placeholders`);
    }
  }
  return problems;
}
