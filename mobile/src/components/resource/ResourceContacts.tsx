import type { Resource } from '@vieiro/common/api/types';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResourceLinks } from '../../hooks/explore/useResourceLinks';
import { formatPhone, formatWebsite, listPhones } from '../../utils/resourceLinks';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface ResourceContactsProps {
  resource: Resource;
  links: ResourceLinks;
}

export function ResourceContacts({ resource, links }: ResourceContactsProps): ReactNode {
  const { t } = useTranslation('resource');
  const { address, town, website } = resource;
  const phones = listPhones(resource);
  if (phones.length === 0 && !website && !address) return null;
  return (
    <Section title={t('sections.contact')}>
      <ListGroup>
        {phones.map((phone) => (
          <ListRow
            key={phone}
            Icon={Phone}
            title={formatPhone(phone)}
            aria-label={t('callTarget', { target: formatPhone(phone) })}
            onPress={() => links.callPhone(phone)}
          />
        ))}
        {website ? (
          <ListRow
            role="link"
            Icon={Globe}
            title={t('website')}
            detail={formatWebsite(website)}
            onPress={() => links.openWebsite(website)}
          />
        ) : null}
        {address ? (
          <ListRow
            Icon={MapPin}
            title={address}
            detail={town ?? undefined}
            onPress={() => links.openDirections(resource)}
          />
        ) : null}
      </ListGroup>
    </Section>
  );
}
