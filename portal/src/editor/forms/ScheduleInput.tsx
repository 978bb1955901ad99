import { Plus, Trash2, X } from 'lucide-react';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button, IconButton } from '../../components/Button';
import { TextField } from '../../components/Field';
import { DAY_LABELS } from '../labels';
import { Chip, FieldGroup } from './fields';
import styles from './fields.module.css';
import { toggleItem, type ScheduleRuleValue } from './formValues';
import { SeasonPicker } from './SeasonInput';

const EMPTY_INTERVAL = { start: '', end: '' };
const NEW_RULE: ScheduleRuleValue = {
  days: [0, 1, 2, 3, 4, 5, 6],
  intervals: [EMPTY_INTERVAL],
  season: null,
};

function validateSchedule(rules: ScheduleRuleValue[]): string | true {
  if (rules.some(({ days }) => days.length === 0)) return 'Choose at least one day for each rule.';
  const intervals = rules.flatMap((rule) => rule.intervals);
  return (
    intervals.every(({ start, end }) => start && end) || 'Fill in every opening and closing time.'
  );
}

export function ScheduleInput(): ReactNode {
  const { field, fieldState } = useController<{ schedule: ScheduleRuleValue[] }, 'schedule'>({
    name: 'schedule',
    rules: { validate: validateSchedule },
  });
  const rules = field.value;
  return (
    <FieldGroup name="schedule" error={fieldState.error?.message}>
      <p className="muted small">
        {rules.length === 0
          ? 'None: the app does not say whether this place is open.'
          : 'A day without a rule is closed. Where rules overlap, the later one applies. For a hostel, give the hours of arrival.'}
      </p>
      {rules.map((rule, index) => (
        <RuleEditor
          key={index}
          label={`Rule ${index + 1}`}
          rule={rule}
          onChange={(changes) => field.onChange(rules.with(index, { ...rule, ...changes }))}
          onRemove={() => field.onChange(rules.toSpliced(index, 1))}
        />
      ))}
      <div>
        <Button
          ref={field.ref}
          variant="secondary"
          icon={Plus}
          onClick={() => field.onChange([...rules, NEW_RULE])}
        >
          Add a rule
        </Button>
      </div>
    </FieldGroup>
  );
}

interface RuleEditorProps {
  label: string;
  rule: ScheduleRuleValue;
  onChange: (changes: Partial<ScheduleRuleValue>) => void;
  onRemove: () => void;
}

function RuleEditor({ label, rule, onChange, onRemove }: RuleEditorProps): ReactNode {
  const { days, intervals, season } = rule;
  return (
    <div role="group" aria-label={label} className={clsx('stack', styles.panel)}>
      <div className={styles.chips}>
        {DAY_LABELS.map((dayLabel, day) => (
          <Chip
            key={day}
            isSelected={days.includes(day)}
            onClick={() => onChange({ days: toggleItem(days, day).sort() })}
          >
            {dayLabel}
          </Chip>
        ))}
      </div>
      {intervals.length === 0 && <strong>Closed on these days</strong>}
      {intervals.map((interval, index) => (
        <div key={index} className={styles.inputRow}>
          {(['start', 'end'] as const).map((edge) => (
            <TextField
              key={edge}
              type="time"
              label={edge === 'start' ? 'Opens' : 'Closes'}
              value={interval[edge]}
              onChange={(event) =>
                onChange({
                  intervals: intervals.with(index, { ...interval, [edge]: event.target.value }),
                })
              }
            />
          ))}
          <IconButton
            icon={X}
            label="Remove these hours"
            onClick={() => onChange({ intervals: intervals.toSpliced(index, 1) })}
          />
        </div>
      ))}
      <SeasonPicker
        label="Applies only part of the year"
        season={season}
        onChange={(newSeason) => onChange({ season: newSeason })}
      />
      <div className="row spread">
        <Button
          variant="quiet"
          icon={Plus}
          onClick={() => onChange({ intervals: [...intervals, EMPTY_INTERVAL] })}
        >
          Add hours
        </Button>
        <IconButton icon={Trash2} label={`Remove ${label.toLowerCase()}`} onClick={onRemove} />
      </div>
    </div>
  );
}
