import { SPACING } from '@vieiro/common/tokens';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquare from 'lucide-react-native/icons/message-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../styles/theme';

const TOPICS = [
  { id: 'weather', Icon: CloudSun },
  { id: 'map', Icon: MapIcon },
  { id: 'account', Icon: NotebookPen },
  { id: 'feedback', Icon: MessageSquare },
  { id: 'downloads', Icon: Download },
  { id: 'backup', Icon: Smartphone },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('more');
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const hasGoogleMap = useServices().OnlineMap !== null;
  return (
    <Screen title={t('privacy.title')}>
      <Card variant="hero" style={styles.hero}>
        <AppText role="heading" variant="title" color="onHero">
          {t('privacy.heading')}
        </AppText>
        <AppText variant="secondary" color="onHero">
          {t('privacy.intro')}
        </AppText>
      </Card>
      <ListGroup>
        {TOPICS.filter(({ id }) => id !== 'map' || hasGoogleMap).map(({ id, Icon }) => (
          <View key={id} style={styles.topic}>
            {!hasLargeText && <IconTile Icon={Icon} size={36} color={colors.accent} />}
            <View style={styles.texts}>
              <AppText role="heading" variant="bodyStrong">
                {t(`privacy.${id}.title`)}
              </AppText>
              <AppText variant="secondary" color="textMuted">
                {t(`privacy.${id}.text`)}
              </AppText>
            </View>
          </View>
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm },
  topic: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
