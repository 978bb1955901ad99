import type { Stage } from '@vieiro/common/api/types';
import { localizeText } from '@vieiro/common/languages';
import type { RouteChoice } from '@vieiro/common/plan/dayPlan';
import { listWalkStages } from '@vieiro/common/routes/routeStages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Guide } from '../api/contentQueries';
import { SelectField } from '../components/Field';
import { useLanguage } from '../hooks/useLanguage';
import type { DraftProps } from './useRouteDraft';

export function listChoiceStages({ routes, stages }: Guide, choice: RouteChoice): Stage[] {
  const route = routes.find(({ id }) => id === choice.routeId);
  return route ? listWalkStages({ route, stages }, choice.variantId) : [];
}

export function RouteChoiceFields({
  guide,
  draft: { choice },
  updateDraft,
}: DraftProps): ReactNode {
  const { t } = useTranslation('routes');
  const language = useLanguage();
  const variants = guide.routes.find(({ id }) => id === choice.routeId)?.variants ?? [];
  const renderOptions = (items: Guide['routes'] | typeof variants) =>
    items.map(({ id, name }) => (
      <option key={id} value={id}>
        {localizeText(name, language)}
      </option>
    ));
  return (
    <div className="columns compact">
      <SelectField
        label={t('choice.route')}
        value={choice.routeId}
        onChange={({ target }) =>
          updateDraft({ choice: { routeId: target.value, variantId: null, isReversed: false } })
        }
      >
        {renderOptions(guide.routes)}
      </SelectField>
      {variants.length > 0 && (
        <SelectField
          label={t('choice.variant')}
          value={choice.variantId ?? ''}
          onChange={({ target }) =>
            updateDraft({ choice: { ...choice, variantId: target.value || null } })
          }
        >
          <option value="">{t('choice.mainLine')}</option>
          {renderOptions(variants)}
        </SelectField>
      )}
    </div>
  );
}
