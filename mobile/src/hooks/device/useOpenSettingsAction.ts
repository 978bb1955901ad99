import { useTranslation } from 'react-i18next';
import { useServices } from '../useServices';

/** The action of a notice about a refused permission. */
export function useOpenSettingsAction(): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return { label: t('actions.openSettings'), onPress: () => void permissions.openSettings() };
}
