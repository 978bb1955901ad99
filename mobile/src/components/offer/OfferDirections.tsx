import type { Resource } from '@vieiro/common/api/types';
import type { ReactNode } from 'react';
import { useResourceLinks } from '../../hooks/explore/useResourceLinks';
import { useResourceName } from '../../hooks/explore/useResourceName';
import { useResource } from '../../hooks/explore/useResources';
import { useResourceStage } from '../../hooks/explore/useResourceStage';
import { LinkFailureSheet } from '../resource/LinkFailureSheet';
import { ResourceActions } from '../resource/ResourceActions';
import { ResourceLocation } from '../resource/ResourceLocation';

function BusinessDirections({ resource }: { resource: Resource }): ReactNode {
  const name = useResourceName()(resource);
  const resourceStage = useResourceStage(resource);
  const links = useResourceLinks();
  return (
    <>
      <ResourceActions resource={resource} links={links} />
      <ResourceLocation resource={resource} name={name} resourceStage={resourceStage} />
      <LinkFailureSheet links={links} />
    </>
  );
}

/** How to call and reach an offer's business. Renders nothing until its record is available. */
export function OfferDirections({ resourceId }: { resourceId: string }): ReactNode {
  const resource = useResource(resourceId).data;
  return resource ? <BusinessDirections resource={resource} /> : null;
}
