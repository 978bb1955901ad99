import { LANGUAGE_NAMES } from '@vieiro/common/languages';
import { toMadridTime } from '@vieiro/common/time/madrid';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import BookOpen from 'lucide-react-native/icons/book-open';
import Phone from 'lucide-react-native/icons/phone';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Star from 'lucide-react-native/icons/star';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow, DataDeletionRow } from '../../components/account/AccountRows';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useInstalledPackage } from '../../hooks/useInstalledPackage';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/screenParams';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactNode {
  const { t } = useTranslation(['more', 'common', 'content', 'credits', 'emergency', 'feedback']);
  const { formatDateWithYear } = useFormat();
  const language = useLanguage();
  const { themeMode, distanceUnit } = useAppSelector((state) => state.settings);
  const installedPackage = useInstalledPackage();
  return (
    <Screen kind="tab" title={t('common:tabs.more')}>
      <AccountRow />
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
      </ListGroup>
      <ListGroup title={t('groups.guide')}>
        <ListRow
          isDanger
          Icon={Phone}
          title={t('emergency:title')}
          detail={t('emergency:rowDetail')}
          onPress={() => navigation.navigate('Emergency')}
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
        <ListRow
          Icon={BookOpen}
          title={t('credits:title')}
          detail={t('credits:rowDetail')}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          Icon={Star}
          title={t('feedback:survey.title')}
          onPress={() => navigation.navigate('Survey')}
        />
        <ListRow
          Icon={MessageSquare}
          title={t('feedback:form.title')}
          onPress={() => navigation.navigate('Feedback')}
        />
      </ListGroup>
      <DataDeletionRow />
    </Screen>
  );
}
