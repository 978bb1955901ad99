import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@vieiro/common/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/format/useLanguage';
import { OptionList } from './OptionList';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageOptions({ onChange }: { onChange: (lang: Language) => void }): ReactNode {
  const { t } = useTranslation('more');
  const language = useLanguage();
  return (
    <OptionList label={t('language')} options={OPTIONS} value={language} onChange={onChange} />
  );
}
