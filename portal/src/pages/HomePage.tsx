import { useQuery } from '@tanstack/react-query';
import { decodeGeometry } from '@vieiro/common/geo/coordinates';
import { localizeText } from '@vieiro/common/languages';
import { adaptColor, PALETTES } from '@vieiro/common/tokens';
import { BookOpen, Route, Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../account/useCurrentUser';
import { officialRoutesQuery } from '../api/contentQueries';
import { LinkButton } from '../components/Button';
import { Card, LinkCard } from '../components/Card';
import { GaliciaSketch } from '../components/GaliciaSketch';
import { PageHeading } from '../components/PageHeading';
import { useColorScheme } from '../hooks/useColorScheme';
import { useFormat } from '../hooks/useFormat';
import { useLanguage } from '../hooks/useLanguage';
import styles from './HomePage.module.css';

const FEATURES = [
  { name: 'plan', Icon: Route },
  { name: 'walk', Icon: Smartphone },
  { name: 'book', Icon: BookOpen },
] as const;

export function HomePage(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const user = useCurrentUser();
  const language = useLanguage();
  const scheme = useColorScheme();
  const { formatDistance } = useFormat();
  const routes = useQuery(officialRoutesQuery).data ?? [];
  const lines = routes.map(({ geometry, color }) => ({ points: decodeGeometry(geometry), color }));

  return (
    <div className={styles.page}>
      <title>{`Vieiro · ${t('title')}`}</title>
      <section className={styles.hero}>
        <div className="stack">
          <p className={styles.greeting}>Bo Camiño</p>
          <PageHeading>{t('title')}</PageHeading>
          <p className={styles.lead}>{t('lead')}</p>
          <div className="row">
            <LinkButton to={user ? '/routes/new' : '/create-account'} variant="highlight">
              {t(user ? 'buildRoute' : 'createAccount')}
            </LinkButton>
            <LinkButton to="/book" variant="secondary" className={styles.heroLink}>
              {t('makeBook')}
            </LinkButton>
          </div>
        </div>
        <GaliciaSketch lines={lines} size={440} landColor={PALETTES.light.land} />
      </section>

      <div className={styles.features}>
        {FEATURES.map(({ name, Icon }) => (
          <Card key={name} className={styles.feature}>
            <Icon size={48} className={styles.featureIcon} />
            <h2>{t(`features.${name}.title`)}</h2>
            <p className="muted">{t(`features.${name}.text`)}</p>
          </Card>
        ))}
      </div>

      {routes.length > 0 && (
        <section className="stack">
          <h2>{t('routes')}</h2>
          <ul className={styles.routes}>
            {routes.map((route, index) => (
              <li key={route.id}>
                <LinkCard to={`/routes/new?route=${route.id}`} className={styles.route}>
                  <GaliciaSketch
                    lines={[
                      { points: lines[index]!.points, color: adaptColor(route.color, scheme) },
                    ]}
                    size={76}
                  />
                  <div>
                    <h3>{localizeText(route.name, language)}</h3>
                    <p className="muted small">
                      {formatDistance(route.lengthKm, 0)} ·{' '}
                      {t('common:stageCount', { count: route.stageIds.length })}
                    </p>
                  </div>
                </LinkCard>
              </li>
            ))}
          </ul>
        </section>
      )}
    </div>
  );
}
