import type { Resource } from '@vieiro/common/api/types';
import { SPACING } from '@vieiro/common/tokens';
import type { Arrival } from '@vieiro/common/walk/arrival';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { LinkFailureSheet } from '../../components/resource/LinkFailureSheet';
import { BedOption } from '../../components/walk/BedOption';
import { useResourceLinks } from '../../hooks/explore/useResourceLinks';
import { useResourceName } from '../../hooks/explore/useResourceName';
import { useResource } from '../../hooks/explore/useResources';
import { useLanguage } from '../../hooks/format/useLanguage';
import { useNextBeds } from '../../hooks/walk/useNextBeds';
import { useWalkName } from '../../hooks/walk/useWalkName';
import type { ScreenProps } from '../../navigation/screenParams';

function BedRequestCard(): ReactNode {
  const { t } = useTranslation('walk');
  const isSpanish = useLanguage() === 'es';
  return (
    <Card variant="hero" style={styles.request}>
      <AppText variant="label" color="onHeroMuted">
        {t('beds.askTitle')}
      </AppText>
      <AppText selectable accessibilityLanguage="es-ES" variant="figure" color="onHero">
        {t('beds.request', { lng: 'es' })}
      </AppText>
      {!isSpanish && (
        <AppText variant="secondary" color="onHeroMuted">
          {t('beds.request')}
        </AppText>
      )}
    </Card>
  );
}

function BedSections({ lodging }: { lodging: Resource }): ReactNode {
  const { t } = useTranslation('walk');
  const getResourceName = useResourceName();
  const getWalkName = useWalkName();
  const links = useResourceLinks();
  const { result, query } = useNextBeds(lodging);
  if (!result) return <QueryFallback query={query} />;

  function renderBeds(arrivals: Arrival[]): ReactNode {
    if (arrivals.length === 0) return <AppText color="textMuted">{t('noneKnown')}</AppText>;
    return arrivals.map((arrival) => (
      <BedOption key={arrival.resource.id} arrival={arrival} onCall={links.callPhone} />
    ));
  }

  return (
    <>
      <AppText color="textMuted">{t('beds.intro', { name: getResourceName(lodging) })}</AppText>
      <Section title={`${t('beds.ahead')} · ${getWalkName(result.walk)}`}>
        {renderBeds(result.ahead)}
      </Section>
      <Section title={t('beds.behind')}>{renderBeds(result.behind ? [result.behind] : [])}</Section>
      <BedRequestCard />
      <LinkFailureSheet links={links} />
    </>
  );
}

export function NextBedsScreen({ route: { params } }: ScreenProps<'NextBeds'>): ReactNode {
  const { t } = useTranslation('walk');
  const lodgingQuery = useResource(params.resourceId);
  if (!lodgingQuery.data) return <FallbackScreen query={lodgingQuery} />;
  return (
    <Screen title={t('beds.title')}>
      <BedSections lodging={lodgingQuery.data} />
    </Screen>
  );
}

const styles = StyleSheet.create({ request: { gap: SPACING.sm } });
