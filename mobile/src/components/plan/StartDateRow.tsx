import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import type { PlanDraft } from '../../hooks/plan/usePlanDraft';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Calendar } from './Calendar';

export function StartDateRow({ draft }: { draft: PlanDraft }): ReactNode {
  const { t } = useTranslation('plan');
  const { formatDateWithYear } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        Icon={CalendarDays}
        title={t('startDate')}
        detail={formatDateWithYear(draft.startDate)}
        onPress={() => setIsPicking(true)}
      />
      <Sheet title={t('startDate')} isVisible={isPicking} onClose={() => setIsPicking(false)}>
        <Calendar
          value={draft.startDate}
          minDate={draft.today}
          onChange={(date) => {
            draft.setStartDate(date);
            setIsPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}
