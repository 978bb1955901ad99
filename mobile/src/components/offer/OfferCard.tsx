import { RADIUS, SPACING } from '@vieiro/common/tokens';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import { useFormatOfferEnd } from '../../hooks/live/useOffers';
import type { Offer } from '../../lib/offers/offerSync';
import { defineStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

export function OfferCard({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('listings');
  const styles = useStyles();
  const localizeText = useLocalizeText();
  const formatOfferEnd = useFormatOfferEnd();
  const text = localizeText(offer.text);
  return (
    <View style={styles.card}>
      <Badge
        Icon={Tag}
        background="highlight"
        color="onHighlight"
        label={`${t('offers.single')} · ${formatOfferEnd(offer)}`}
      />
      <AppText role="heading" variant="heading">
        {localizeText(offer.title)}
      </AppText>
      {text ? <AppText selectable>{text}</AppText> : null}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentSoft,
  },
}));
