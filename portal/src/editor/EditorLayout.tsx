import { useQuery } from '@tanstack/react-query';
import {
  ChartBar,
  FileUp,
  Footprints,
  Inbox,
  LayoutDashboard,
  MapPin,
  PartyPopper,
  Route,
  Send,
  Smartphone,
  Tag,
} from 'lucide-react';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { NavLink, Outlet, useLocation } from 'react-router';
import styles from './EditorLayout.module.css';
import { overviewQuery } from './queries';

const SECTIONS = [
  { path: '', label: 'Overview', Icon: LayoutDashboard },
  { path: 'routes', label: 'Routes', Icon: Route, startsGroup: true },
  { path: 'stages', label: 'Stages', Icon: Footprints },
  { path: 'resources', label: 'Places', Icon: MapPin },
  { path: 'events', label: 'Events', Icon: PartyPopper },
  { path: 'offers', label: 'Offers', Icon: Tag },
  { path: 'imports', label: 'Imports', Icon: FileUp, startsGroup: true },
  { path: 'publish', label: 'Publish', Icon: Send },
  { path: 'app-version', label: 'App version', Icon: Smartphone },
  { path: 'feedback', label: 'Feedback', Icon: Inbox, startsGroup: true },
  { path: 'survey', label: 'Survey', Icon: ChartBar },
];

/** The editor pages are in English, so the shared components inside them are too. */
export function EditorLayout(): ReactNode {
  const { i18n } = useTranslation();
  const englishI18n = useMemo(() => i18n.cloneInstance({ lng: 'en' }), [i18n]);
  return (
    <I18nextProvider i18n={englishI18n}>
      <div lang="en" className={styles.layout}>
        <SectionNavigation />
        <Outlet />
      </div>
    </I18nextProvider>
  );
}

function SectionNavigation(): ReactNode {
  const { pathname } = useLocation();
  const navigationRef = useRef<HTMLElement>(null);
  const openFeedbackCount = useQuery(overviewQuery).data?.openFeedbackCount;

  // On a narrow screen the links form one scrolling row. The observer also fires once at the start.
  useEffect(() => {
    const navigation = navigationRef.current!;
    const observer = new ResizeObserver(() => {
      const link = navigation.querySelector<HTMLElement>('[aria-current]');
      if (!link) return;
      navigation.scrollTo({
        left: link.offsetLeft - (navigation.clientWidth - link.offsetWidth) / 2,
      });
    });
    observer.observe(navigation);
    return () => observer.disconnect();
  }, [pathname]);

  return (
    <nav ref={navigationRef} className={styles.navigation} aria-label="Editor sections">
      {SECTIONS.map(({ path, label, Icon, startsGroup }) => (
        <NavLink key={path} to={path} end={path === ''} data-starts-group={startsGroup}>
          <Icon size={20} />
          {label}
          {path === 'feedback' && Boolean(openFeedbackCount) && (
            <span className={styles.count}>{openFeedbackCount}</span>
          )}
        </NavLink>
      ))}
    </nav>
  );
}
