import { LANGUAGE_NAMES, LANGUAGES } from '@vieiro/common/languages';
import { Globe } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import styles from './LanguageSwitch.module.css';

/** A transparent native select covers the icon and the language code. */
export function LanguageSwitch(): ReactNode {
  const { t, i18n } = useTranslation();
  const language = useLanguage();
  return (
    <div className={styles.switch}>
      <Globe size={20} />
      <span aria-hidden>{language.toUpperCase()}</span>
      <select
        aria-label={t('navigation.language')}
        value={language}
        onChange={(event) => i18n.changeLanguage(event.target.value)}
      >
        {LANGUAGES.map((code) => (
          <option key={code} value={code} lang={code}>
            {LANGUAGE_NAMES[code]}
          </option>
        ))}
      </select>
    </div>
  );
}
