import type { Coordinate } from '@vieiro/common/geo/coordinates';
import type { LucideIcon } from 'lucide-react-native';

export interface MapLine {
  id: string;
  points: Coordinate[];
  color: string;
  isDashed?: boolean;
  /** Drawn thin and pale, as context for the other lines. */
  isMuted?: boolean;
}

export interface MapTown extends Coordinate {
  name: string;
  /** Stage ends have a ring of this colour, and their labels are placed first. */
  ringColor?: string;
}

export interface MapPin extends Coordinate {
  id: string;
  label: string;
  color: string;
  Icon: LucideIcon;
  /** Set on all of a map's pins or none. A cluster takes the icon of its lowest-ranked pin. */
  rank?: number;
}

export interface MapInsets {
  top: number;
  bottom: number;
  /** Round buttons in a row at the bottom right, above `bottom`. Defaults to 0. */
  cornerButtonCount?: number;
}

/** The props of both maps. Keep the arrays referentially stable: each change rebuilds an index. */
export interface MapProps {
  /** The camera fits these points at first and whenever the array changes. */
  focusPoints: Coordinate[];
  /** Parts of the map that other views cover. */
  insets?: MapInsets;
  lines?: MapLine[];
  towns?: MapTown[];
  /** Overlapping pins are clustered; pressing a cluster zooms in. */
  pins?: MapPin[];
  selectedPinId?: string | null;
  onPressPin?: (pinId: string) => void;
  onPressBackground?: () => void;
  position?: Coordinate | null;
  /** The point that is selected on the elevation profile. */
  marker?: Coordinate | null;
  /** Defaults to true. */
  isInteractive?: boolean;
  accessibilityLabel: string;
}
