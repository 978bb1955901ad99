import type { Resource } from '@vieiro/common/api/types';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { HeroScreen } from '../../components/common/HeroScreen';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { ResourceOffers } from '../../components/offer/ResourceOffers';
import { LinkFailureSheet } from '../../components/resource/LinkFailureSheet';
import { ResourceActions } from '../../components/resource/ResourceActions';
import { ResourceContacts } from '../../components/resource/ResourceContacts';
import { ResourceDescription } from '../../components/resource/ResourceDescription';
import { ResourceFacilities } from '../../components/resource/ResourceFacilities';
import { ResourceFigures } from '../../components/resource/ResourceFigures';
import { ResourceFooter } from '../../components/resource/ResourceFooter';
import { ResourceHeading } from '../../components/resource/ResourceHeading';
import { ResourceHero } from '../../components/resource/ResourceHero';
import { ResourceHours } from '../../components/resource/ResourceHours';
import { ResourceLocation } from '../../components/resource/ResourceLocation';
import { ResourceNotices } from '../../components/resource/ResourceNotices';
import { NextBedsRow } from '../../components/walk/NextBedsRow';
import { useFavourite } from '../../hooks/explore/useFavourites';
import { useResourceLinks } from '../../hooks/explore/useResourceLinks';
import { useResourceName } from '../../hooks/explore/useResourceName';
import { useResource } from '../../hooks/explore/useResources';
import { useResourceStage } from '../../hooks/explore/useResourceStage';
import type { ScreenProps } from '../../navigation/screenParams';

const MAX_HERO_HEIGHT = 260;

function ResourcePage({ resource }: { resource: Resource }): ReactNode {
  const { t } = useTranslation(['resource', 'common']);
  const name = useResourceName()(resource);
  const resourceStage = useResourceStage(resource);
  const windowHeight = useWindowDimensions().height;
  const links = useResourceLinks();
  const { isFavourite, hasFailed, toggleFavourite } = useFavourite(resource.id);
  return (
    <HeroScreen
      title={name}
      heroHeightRatio={Math.min(0.34, MAX_HERO_HEIGHT / windowHeight)}
      renderHero={() => <ResourceHero resource={resource} name={name} />}
      actions={
        <IconButton
          variant="floating"
          Icon={Heart}
          color={isFavourite ? 'danger' : 'text'}
          isFilled={isFavourite}
          label={t(isFavourite ? 'favourite.remove' : 'favourite.add')}
          onPress={toggleFavourite}
        />
      }
    >
      {hasFailed && <Notice tone="danger" text={t('common:failure.device')} />}
      <ResourceHeading resource={resource} name={name} resourceStage={resourceStage} />
      <ResourceFigures resource={resource} />
      <ResourceActions resource={resource} links={links} />
      <ResourceNotices resource={resource} />
      <ResourceOffers resourceId={resource.id} />
      <NextBedsRow resource={resource} />
      <ResourceDescription resource={resource} resourceStage={resourceStage} />
      <ResourceFacilities resource={resource} />
      <ResourceHours resource={resource} />
      <ResourceContacts resource={resource} links={links} />
      <ResourceLocation resource={resource} name={name} resourceStage={resourceStage} />
      <ResourceFooter resource={resource} name={name} />
      <LinkFailureSheet links={links} />
    </HeroScreen>
  );
}

export function ResourceScreen({ route: { params } }: ScreenProps<'Resource'>): ReactNode {
  const resourceQuery = useResource(params.resourceId);
  if (!resourceQuery.data) return <FallbackScreen query={resourceQuery} />;
  return <ResourcePage key={params.resourceId} resource={resourceQuery.data} />;
}
