import type { Resource, ResourceCategory } from '@vieiro/common/api/types';
import { TYPE_COLORS } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Armchair from 'lucide-react-native/icons/armchair';
import Backpack from 'lucide-react-native/icons/backpack';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BedSingle from 'lucide-react-native/icons/bed-single';
import Beer from 'lucide-react-native/icons/beer';
import Bike from 'lucide-react-native/icons/bike';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Bridge from 'lucide-react-native/icons/bridge';
import Building from 'lucide-react-native/icons/building';
import Bus from 'lucide-react-native/icons/bus';
import Castle from 'lucide-react-native/icons/castle';
import Church from 'lucide-react-native/icons/church';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Cross from 'lucide-react-native/icons/cross';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hospital from 'lucide-react-native/icons/hospital';
import Hotel from 'lucide-react-native/icons/hotel';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Pill from 'lucide-react-native/icons/pill';
import Sandwich from 'lucide-react-native/icons/sandwich';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Siren from 'lucide-react-native/icons/siren';
import Tag from 'lucide-react-native/icons/tag';
import Tent from 'lucide-react-native/icons/tent';
import Toilet from 'lucide-react-native/icons/toilet';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { MapPin } from '../../native/mapProps';
import type { ExploreType } from '../../utils/explore/listing';

/** In the order of Explore's chips. Colours are the light scheme's: pass them to adaptColor. */
export const TYPE_STYLES: Record<ExploreType, { Icon: LucideIcon; color: string }> = {
  hostel: { Icon: BedDouble, color: TYPE_COLORS.hostel },
  food: { Icon: Utensils, color: TYPE_COLORS.food },
  lodging: { Icon: Hotel, color: TYPE_COLORS.lodging },
  attraction: { Icon: Church, color: TYPE_COLORS.attraction },
  amenity: { Icon: ShoppingBasket, color: TYPE_COLORS.amenity },
  health: { Icon: Cross, color: TYPE_COLORS.health },
  emergency: { Icon: Siren, color: TYPE_COLORS.emergency },
  event: { Icon: PartyPopper, color: TYPE_COLORS.event },
  offer: { Icon: Tag, color: TYPE_COLORS.offer },
};

export const CATEGORY_ICONS: Record<ResourceCategory, LucideIcon> = {
  public_hostel: BedDouble,
  private_hostel: BedDouble,
  hotel: Hotel,
  guesthouse: BedSingle,
  rural_house: House,
  apartment: Building,
  campsite: Tent,
  restaurant: Utensils,
  cafe: Coffee,
  bar: Beer,
  fast_food: Sandwich,
  bakery: Croissant,
  church: Church,
  monastery: Church,
  castle: Castle,
  bridge: Bridge,
  manor: House,
  monument: Landmark,
  museum: Amphora,
  viewpoint: Binoculars,
  archaeological_site: Pickaxe,
  nature: Trees,
  water: Droplet,
  groceries: ShoppingBasket,
  cash_machine: Banknote,
  toilet: Toilet,
  laundry: WashingMachine,
  bicycle: Bike,
  bus: Bus,
  train: TrainFront,
  post_office: Mail,
  tourist_office: Info,
  outdoor_shop: Backpack,
  rest_area: Armchair,
  pharmacy: Pill,
  health_centre: Cross,
  hospital: Hospital,
  emergency_department: Hospital,
  out_of_hours: Cross,
  defibrillator: HeartPulse,
};

export function buildResourcePin(
  { id, type, category, lat, lng }: Pick<Resource, 'id' | 'type' | 'category' | 'lat' | 'lng'>,
  label: string,
): MapPin {
  return { id, lat, lng, label, color: TYPE_STYLES[type].color, Icon: CATEGORY_ICONS[category] };
}
