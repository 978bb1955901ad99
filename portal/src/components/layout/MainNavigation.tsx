import { BookOpen, Route, SquarePen, UserRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { useCurrentUser } from '../../account/useCurrentUser';
import { LinkButton } from '../Button';
import styles from './MainNavigation.module.css';

const LINKS = [
  { name: 'routes', Icon: Route },
  { name: 'book', Icon: BookOpen },
  { name: 'editor', Icon: SquarePen },
  { name: 'account', Icon: UserRound },
] as const;

export function MainNavigation(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!user) {
    return (
      <LinkButton to="/sign-in" variant="secondary" className={styles.signIn}>
        {t('navigation.signIn')}
      </LinkButton>
    );
  }
  const links = LINKS.filter(({ name }) => name !== 'editor' || user.role === 'editor');
  return (
    <nav className={styles.navigation} aria-label={t('navigation.label')}>
      {links.map(({ name, Icon }) => (
        <NavLink key={name} to={`/${name}`} className={styles.link}>
          <Icon size={20} />
          {t(`navigation.${name}`)}
        </NavLink>
      ))}
    </nav>
  );
}
