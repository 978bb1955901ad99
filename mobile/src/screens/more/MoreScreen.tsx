import { LANGUAGE_NAMES } from '@vieiro/common/languages';
import { toMadridTime } from '@vieiro/common/time/madrid';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Phone from 'lucide-react-native/icons/phone';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow, DataDeletionRow } from '../../components/account/AccountRows';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { AppVersionFooter } from '../../components/update/AppVersionFooter';
import { useInstalledPackage } from '../../hooks/content/useInstalledPackage';
import { usePermission } from '../../hooks/device/usePermission';
import { useFormat } from '../../hooks/format/useFormat';
import { useLanguage } from '../../hooks/format/useLanguage';
import { useOutboxItems, useSurveyResponse } from '../../hooks/live/useOutbox';
import { useAppSelector } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/screenParams';

type GroupProps = Pick<ScreenProps<'More'>, 'navigation'>;

function GuideGroup({ navigation }: GroupProps): ReactNode {
  const { t } = useTranslation(['more', 'content', 'emergency', 'listings']);
  const { formatDateWithYear } = useFormat();
  const installedPackage = useInstalledPackage();
  return (
    <ListGroup title={t('groups.guide')}>
      <ListRow
        isDanger
        Icon={Phone}
        title={t('emergency:title')}
        detail={t('emergency:rowDetail')}
        onPress={() => navigation.navigate('Emergency')}
      />
      <ListRow
        Icon={PartyPopper}
        title={t('listings:events.title')}
        onPress={() => navigation.navigate('Events')}
      />
      <ListRow
        Icon={Tag}
        title={t('listings:offers.title')}
        onPress={() => navigation.navigate('Offers')}
      />
      <ListRow
        Icon={CloudDownload}
        title={t('content:update.title')}
        detail={
          installedPackage
            ? formatDateWithYear(toMadridTime(Date.parse(installedPackage.publishedAt)).date)
            : t('content:update.notInstalled')
        }
        onPress={() => navigation.navigate('ContentUpdate')}
      />
    </ListGroup>
  );
}

function PreferenceGroup({ navigation }: GroupProps): ReactNode {
  const { t } = useTranslation(['more', 'listings']);
  const language = useLanguage();
  const { themeMode, distanceUnit, offersAlerts } = useAppSelector((state) => state.settings);
  const canNotify = usePermission('notifications').status === 'granted';
  return (
    <ListGroup title={t('groups.preferences')}>
      <ListRow
        Icon={Languages}
        title={t('language')}
        detail={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('LanguageSettings')}
      />
      <ListRow
        Icon={SunMoon}
        title={t('theme.title')}
        detail={t(`theme.${themeMode}`)}
        onPress={() => navigation.navigate('ThemeSettings')}
      />
      <ListRow
        Icon={Ruler}
        title={t('unit.title')}
        detail={t(`unit.${distanceUnit}`)}
        onPress={() => navigation.navigate('UnitSettings')}
      />
      <ListRow
        Icon={Bell}
        title={t('listings:alerts.screenTitle')}
        detail={t(offersAlerts && canNotify ? 'listings:alerts.on' : 'listings:alerts.off')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </ListGroup>
  );
}

function OpinionGroup({ navigation }: GroupProps): ReactNode {
  const { t } = useTranslation(['more', 'feedback']);
  const surveyResponse = useSurveyResponse();
  const hasQueuedFeedback = useOutboxItems().data?.some(
    ({ kind, state }) => kind === 'feedback' && state === 'queued',
  );
  return (
    <ListGroup title={t('groups.opinion')}>
      <ListRow
        Icon={Star}
        title={t('feedback:survey.title')}
        detail={t(
          surveyResponse ? `feedback:state.${surveyResponse.state}` : 'feedback:survey.detail',
        )}
        onPress={() => navigation.navigate('Survey')}
      />
      <ListRow
        Icon={MessageSquare}
        title={t('feedback:form.title')}
        detail={hasQueuedFeedback ? t('feedback:state.queued') : undefined}
        onPress={() => navigation.navigate('Feedback')}
      />
    </ListGroup>
  );
}

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactNode {
  const { t } = useTranslation(['more', 'common', 'credits']);
  return (
    <Screen kind="tab" title={t('common:tabs.more')}>
      <AccountRow />
      <GuideGroup navigation={navigation} />
      <PreferenceGroup navigation={navigation} />
      <OpinionGroup navigation={navigation} />
      <ListGroup title={t('groups.about')}>
        <ListRow
          Icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          Icon={BookOpen}
          title={t('credits:title')}
          detail={t('credits:rowDetail')}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListGroup>
      <DataDeletionRow />
      <AppVersionFooter />
    </Screen>
  );
}
