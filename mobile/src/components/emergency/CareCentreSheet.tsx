import type { Resource } from '@vieiro/common/api/types';
import type { ReactNode } from 'react';
import { useResourceLinks } from '../../hooks/explore/useResourceLinks';
import { useResourceName } from '../../hooks/explore/useResourceName';
import { Sheet } from '../common/Sheet';
import { LinkFailureSheet } from '../resource/LinkFailureSheet';
import { ResourceActions } from '../resource/ResourceActions';
import { ResourceContacts } from '../resource/ResourceContacts';
import { ResourceHours } from '../resource/ResourceHours';
import { ResourceNotices } from '../resource/ResourceNotices';

interface CareCentreSheetProps {
  resource: Resource;
  onClose: () => void;
}

/** A centre's address and phones, from the record at hand: it needs no installed package. */
export function CareCentreSheet({ resource, onClose }: CareCentreSheetProps): ReactNode {
  const name = useResourceName()(resource);
  const links = useResourceLinks();
  return (
    <Sheet isVisible title={name} onClose={onClose}>
      <ResourceActions resource={resource} links={links} />
      <ResourceNotices resource={resource} />
      <ResourceHours resource={resource} />
      <ResourceContacts resource={resource} links={links} />
      <LinkFailureSheet links={links} />
    </Sheet>
  );
}
