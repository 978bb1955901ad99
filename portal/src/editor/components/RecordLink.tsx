import type { ResourceType, Schemas } from '@vieiro/common/api/types';
import { adaptColor, TYPE_COLORS } from '@vieiro/common/tokens';
import {
  BedDouble,
  Church,
  Cross,
  Hotel,
  ShoppingBasket,
  Siren,
  Utensils,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useColorScheme } from '../../hooks/useColorScheme';
import { CATEGORY_LABELS, getResourceName } from '../labels';
import styles from './RecordLink.module.css';

const TYPE_ICONS: Record<ResourceType, LucideIcon> = {
  hostel: BedDouble,
  food: Utensils,
  lodging: Hotel,
  attraction: Church,
  amenity: ShoppingBasket,
  health: Cross,
  emergency: Siren,
};

interface RecordTitleProps {
  icon: LucideIcon;
  /** A light-scheme colour. The default is the accent. */
  color?: string;
  title: ReactNode;
  detail?: string | null;
}

export function RecordTitle({ icon: Icon, color, title, detail }: RecordTitleProps): ReactNode {
  const scheme = useColorScheme();
  return (
    <span className={styles.record}>
      <span className={styles.tile} style={color ? { color: adaptColor(color, scheme) } : {}}>
        <Icon size={20} />
      </span>
      <span className={styles.text}>
        <strong>{title}</strong>
        {detail && <span className="muted small">{detail}</span>}
      </span>
    </span>
  );
}

/** The link covers its nearest positioned ancestor, such as a table row. */
export function RecordLink({ to, title, ...props }: RecordTitleProps & { to: string }): ReactNode {
  return (
    <RecordTitle
      {...props}
      title={
        <Link to={to} className={styles.link}>
          {title}
        </Link>
      }
    />
  );
}

export function getResourceTitleProps(resource: Schemas['ResourceSummary']): RecordTitleProps {
  return {
    icon: TYPE_ICONS[resource.type],
    color: TYPE_COLORS[resource.type],
    title: getResourceName(resource),
    detail: [CATEGORY_LABELS[resource.category], resource.town].filter(Boolean).join(' · '),
  };
}
