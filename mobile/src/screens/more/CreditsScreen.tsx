import { OUTLINE_CREDITS } from '@vieiro/common/geo/outline';
import { SPACING } from '@vieiro/common/tokens';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { LinkFailureSheet } from '../../components/resource/LinkFailureSheet';
import { usePhotoCredits, useSources } from '../../hooks/content/useSources';
import { useResourceLinks } from '../../hooks/explore/useResourceLinks';
import { useFormat } from '../../hooks/format/useFormat';
import { DESIGN_CREDITS, WEATHER_CREDITS, type Credit } from '../../utils/credits';

/** Keeps a host name on one line. */
const DETAIL_MAX_FONT_SCALE = 1.4;

interface CreditRowProps {
  credit: Credit;
  onOpen: (url: string) => void;
}

function CreditRow({
  credit: { name, credit, licence, date, url },
  onOpen,
}: CreditRowProps): ReactNode {
  const { formatDateWithYear } = useFormat();
  const terms = [licence, date && formatDateWithYear(date)].filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="secondaryStrong">{name}</AppText>
        <AppText variant="secondary" maxFontSizeMultiplier={DETAIL_MAX_FONT_SCALE}>
          {credit}
        </AppText>
        {terms ? (
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={DETAIL_MAX_FONT_SCALE}
          >
            {terms}
          </AppText>
        ) : null}
      </View>
      {url ? (
        <IconButton
          role="link"
          Icon={ExternalLink}
          color="accent"
          label={name}
          onPress={() => onOpen(url)}
          style={styles.link}
        />
      ) : null}
    </View>
  );
}

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation('credits');
  const links = useResourceLinks();
  const photoCredits = usePhotoCredits();
  const groups: [title: string, credits: readonly Credit[]][] = [
    [t('groups.guide'), useSources()],
    [t('groups.map'), OUTLINE_CREDITS],
    [t('groups.weather'), WEATHER_CREDITS],
    [t('groups.design'), DESIGN_CREDITS],
  ];
  return (
    <Screen title={t('title')}>
      <AppText color="textMuted">{t('introduction')}</AppText>
      {groups.map(([title, credits]) => (
        <ListGroup key={title} title={title}>
          {credits.map((credit) => (
            <CreditRow key={credit.name} credit={credit} onOpen={links.openWebsite} />
          ))}
        </ListGroup>
      ))}
      {photoCredits.length > 0 && (
        <ListGroup title={t('groups.photos')}>
          {photoCredits.map((credit) => (
            <View key={credit} style={styles.row}>
              <AppText variant="secondary">{credit}</AppText>
            </View>
          ))}
        </ListGroup>
      )}
      <LinkFailureSheet links={links} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
  link: { marginRight: -SPACING.sm },
});
