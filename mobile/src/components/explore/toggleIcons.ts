import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ExploreToggle } from '../../utils/explore/selection';

export const TOGGLE_ICONS: Record<ExploreToggle, LucideIcon> = {
  openNow: Clock,
  myRoute: RouteIcon,
  official: BadgeCheck,
  favourites: Heart,
};
