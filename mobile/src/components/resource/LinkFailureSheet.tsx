import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResourceLinks } from '../../hooks/explore/useResourceLinks';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';

/** Shows the number, position or address that the phone could not open, ready to copy. */
export function LinkFailureSheet({ links }: { links: ResourceLinks }): ReactNode {
  const { t } = useTranslation('resource');
  return (
    <Sheet
      title={t('linkFailure.title')}
      isVisible={links.failedTarget !== null}
      onClose={links.clearFailure}
    >
      <AppText color="textMuted">{t('linkFailure.text')}</AppText>
      <AppText selectable variant="figure">
        {links.failedTarget}
      </AppText>
    </Sheet>
  );
}
