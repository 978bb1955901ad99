import type { Resource } from '@vieiro/common/api/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import type { ResourceStage } from '../../utils/resourceStage';
import { AppText } from '../common/AppText';

interface ResourceDescriptionProps {
  resource: Resource;
  resourceStage: ResourceStage | null;
}

/** The description, or else a sentence built from the category, the town and the stage. */
export function ResourceDescription({
  resource,
  resourceStage,
}: ResourceDescriptionProps): ReactNode {
  const { t } = useTranslation('resource');
  const localizeText = useLocalizeText();
  const formatFromTo = useFormatFromTo();
  const { town } = resource;
  const category = t(`category.${resource.category}`);
  const place = town ? t('summary.inTown', { category, town }) : category;
  const summary = resourceStage
    ? t('summary.onStage', { place, stage: formatFromTo(resourceStage.stage) })
    : `${place}.`;
  return <AppText selectable>{localizeText(resource.description) || summary}</AppText>;
}
