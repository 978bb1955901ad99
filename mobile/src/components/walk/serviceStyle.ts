import type { ServiceKind } from '@vieiro/common/walk/services';
import type { LucideIcon } from 'lucide-react-native';
import { CATEGORY_ICONS, TYPE_STYLES } from '../resource/resourceStyle';

/** Colours are the light scheme's: pass them to adaptColor. */
export const SERVICE_STYLES: Record<ServiceKind, { Icon: LucideIcon; color: string }> = {
  bed: TYPE_STYLES.hostel,
  food: TYPE_STYLES.food,
  water: { Icon: CATEGORY_ICONS.water, color: TYPE_STYLES.amenity.color },
  pharmacy: { Icon: CATEGORY_ICONS.pharmacy, color: TYPE_STYLES.health.color },
  cash: { Icon: CATEGORY_ICONS.cash_machine, color: TYPE_STYLES.amenity.color },
};
