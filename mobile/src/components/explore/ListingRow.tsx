import type { ReactNode } from 'react';
import type { ExploreListing } from '../../utils/explore/listing';
import { AppText } from '../common/AppText';
import { PlaceRow } from '../resource/PlaceRow';
import { TYPE_STYLES } from '../resource/resourceStyle';

interface ListingRowProps {
  listing: ExploreListing;
  trailingText?: string;
  hasDivider?: boolean;
}

export function ListingRow({ listing, ...rowProps }: ListingRowProps): ReactNode {
  const { type, title, detail, dateText, dateNote, onPress } = listing;
  return (
    <PlaceRow {...TYPE_STYLES[type]} {...{ title, detail, onPress }} {...rowProps}>
      <AppText variant="secondaryStrong" color="accent">
        {dateText}
      </AppText>
      {dateNote && (
        <AppText variant="caption" color="textMuted">
          {dateNote}
        </AppText>
      )}
    </PlaceRow>
  );
}
