import type { Resource } from '@vieiro/common/api/types';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalizeText } from '../format/useLanguage';

/** Returns a function that gives a resource's name, or its category's when it is unnamed. */
export function useResourceName(): (resource: Pick<Resource, 'name' | 'category'>) => string {
  const { t } = useTranslation('resource');
  const localizeText = useLocalizeText();
  return useCallback(
    ({ name, category }) => localizeText(name) || t(`category.${category}`),
    [localizeText, t],
  );
}
