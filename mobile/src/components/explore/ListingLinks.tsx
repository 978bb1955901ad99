import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@vieiro/common/tokens';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExploreType } from '../../utils/explore/listing';
import { Button } from '../common/Button';

/** Leads from Explore's event and offer chips to their own screens. */
export function ListingLinks({ types }: { types: ExploreType[] }): ReactNode {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {types.includes('event') && (
        <Button
          variant="link"
          Icon={CalendarDays}
          label={t('events.byDate')}
          onPress={() => navigation.navigate('Events')}
        />
      )}
      {types.includes('offer') && (
        <Button
          variant="link"
          Icon={Tag}
          label={t('offers.all')}
          onPress={() => navigation.navigate('Offers')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
