import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { OnlineOnlyNotice } from '../../components/content/OnlineOnlyNotice';
import { OfficialRouteList } from '../../components/route/OfficialRouteList';

export function RouteListScreen(): ReactNode {
  const { t } = useTranslation('guide');
  return (
    <Screen kind="tab" title={t('greeting')}>
      <OnlineOnlyNotice />
      <OfficialRouteList />
    </Screen>
  );
}
