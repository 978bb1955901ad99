import { createFormatter, type Formatter } from '@vieiro/common/format/createFormatter';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './useLanguage';

export function useFormat(): Formatter {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormatter(language, 'km', t), [language, t]);
}
