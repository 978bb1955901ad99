import { shortenTownName } from '@vieiro/common/routes/routeStages';
import type { WalkDay } from '@vieiro/common/walk/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../common/SegmentedControl';

interface DirectionPickerProps {
  /** In the direction that `isReversed` selects. */
  days: WalkDay[];
  isReversed: boolean;
  onChange: (isReversed: boolean) => void;
}

export function DirectionPicker({ days, isReversed, onChange }: DirectionPickerProps): ReactNode {
  const { t } = useTranslation('guide');
  const ends = [days.at(-1)?.toName, days[0]?.fromName];
  const [forwardEnd, reverseEnd] = isReversed ? ends.reverse() : ends;
  const formatEnd = (name = '') => t('route.towards', { name: shortenTownName(name) });
  return (
    <SegmentedControl
      label={t('route.direction')}
      options={[
        { value: 'forward', label: formatEnd(forwardEnd) },
        { value: 'reverse', label: formatEnd(reverseEnd) },
      ]}
      value={isReversed ? 'reverse' : 'forward'}
      onChange={(value) => onChange(value === 'reverse')}
    />
  );
}
