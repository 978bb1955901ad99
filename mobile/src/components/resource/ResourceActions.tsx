import type { Resource } from '@vieiro/common/api/types';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResourceLinks } from '../../hooks/explore/useResourceLinks';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface ResourceActionsProps {
  resource: Resource;
  links: ResourceLinks;
}

export function ResourceActions({ resource, links }: ResourceActionsProps): ReactNode {
  const { t } = useTranslation('resource');
  const { phone } = resource;
  return (
    <ButtonRow>
      {phone ? (
        <Button Icon={Phone} label={t('call')} onPress={() => links.callPhone(phone)} />
      ) : null}
      <Button
        variant={phone ? 'secondary' : 'primary'}
        Icon={Navigation}
        label={t('directions')}
        onPress={() => links.openDirections(resource)}
      />
    </ButtonRow>
  );
}
