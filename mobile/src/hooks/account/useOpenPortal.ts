import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../useServices';

interface PortalLink {
  openPage: () => void;
  /** Names the address, so that it can be typed on another device. */
  failureText: string | null;
}

export function useOpenPortal(path: string): PortalLink {
  const { t } = useTranslation('account');
  const { links, portalUrl } = useServices();
  const url = portalUrl + path;
  const opening = useMutation({ mutationFn: () => links.openUrl(url) });
  return {
    openPage: () => opening.mutate(),
    failureText: opening.isError ? t('errors.portal', { url }) : null,
  };
}
