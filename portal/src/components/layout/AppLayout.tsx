import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Outlet, ScrollRestoration, useNavigation } from 'react-router';
import styles from './AppLayout.module.css';
import { LanguageSwitch } from './LanguageSwitch';
import { MainNavigation } from './MainNavigation';

export function AppLayout(): ReactNode {
  const { t } = useTranslation();
  const isNavigating = useNavigation().state !== 'idle';
  return (
    <div className={styles.layout}>
      <a href="#main" className={styles.skipLink}>
        {t('navigation.skip')}
      </a>
      <header className={styles.header}>
        <div className={styles.headerContent}>
          <Link to="/" className={styles.brand}>
            <img src="/mark.svg" width={38} height={38} alt="" />
            Vieiro
          </Link>
          <MainNavigation />
          <LanguageSwitch />
        </div>
      </header>
      <main id="main" className={styles.main} aria-busy={isNavigating}>
        <Outlet />
      </main>
      <footer className={styles.footer}>{t('footer')}</footer>
      <ScrollRestoration />
    </div>
  );
}
