import type { Resource } from '@vieiro/common/api/types';
import { SPACING } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import BedSingle from 'lucide-react-native/icons/bed-single';
import Bike from 'lucide-react-native/icons/bike';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Heater from 'lucide-react-native/icons/heater';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Sofa from 'lucide-react-native/icons/sofa';
import Sun from 'lucide-react-native/icons/sun';
import Toilet from 'lucide-react-native/icons/toilet';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wifi from 'lucide-react-native/icons/wifi';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';

const FACILITY_ICONS: Record<Resource['facilities'][number], LucideIcon> = {
  dormitory: BedSingle,
  toilets: Toilet,
  kitchen: CookingPot,
  lounge: Sofa,
  laundry: WashingMachine,
  dryer: Wind,
  wifi: Wifi,
  step_free: Accessibility,
  heating: Heater,
  lockers: Lock,
  bicycle_storage: Bike,
  meals: Utensils,
  terrace: Sun,
  pets: PawPrint,
  card_payment: CreditCard,
  vegetarian: Leaf,
  pool: WavesLadder,
};

export function ResourceFacilities({ resource }: { resource: Resource }): ReactNode {
  const { t } = useTranslation('resource');
  const { colors } = useTheme();
  if (resource.facilities.length === 0) return null;
  return (
    <Section title={t('sections.facilities')}>
      <View style={styles.grid}>
        {resource.facilities.map((facility) => {
          const Icon = FACILITY_ICONS[facility];
          return (
            <View key={facility} style={styles.cell}>
              <Icon size={20} color={colors.accent} />
              <AppText>{t(`facility.${facility}`)}</AppText>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: {
    minWidth: '50%',
    maxWidth: '100%',
    paddingRight: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
