import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { OnlineOnlyNotice } from '../../components/content/OnlineOnlyNotice';
import { OfficialRouteList } from '../../components/route/OfficialRouteList';
import { PersonalRouteList } from '../../components/route/PersonalRouteList';
import { UpdateBanner } from '../../components/update/UpdateBanner';
import { TodaySection } from '../../components/walk/TodaySection';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectActiveWalk } from '../../store/walkSlice';

export function RouteListScreen(): ReactNode {
  const { t } = useTranslation('guide');
  const activeWalk = useAppSelector(selectActiveWalk);
  // A new key resets the scroll position, so that a walk that was just started is in view.
  const walkKey = JSON.stringify([activeWalk?.source, activeWalk?.start]);
  return (
    <Screen key={walkKey} kind="tab" title={t('greeting')}>
      <UpdateBanner />
      <TodaySection />
      <OnlineOnlyNotice />
      <PersonalRouteList />
      <OfficialRouteList />
    </Screen>
  );
}
