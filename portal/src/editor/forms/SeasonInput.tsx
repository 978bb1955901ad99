import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Checkbox, SelectField } from '../../components/Field';
import { MONTH_LABELS } from '../labels';
import { FieldGroup } from './fields';
import styles from './fields.module.css';
import type { Season } from './formValues';

const WHOLE_YEAR: Season = { start: '01-01', end: '12-31' };
const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export function SeasonInput(): ReactNode {
  const { field } = useController<{ season: Season | null }, 'season'>({ name: 'season' });
  return (
    <FieldGroup name="season">
      <SeasonPicker
        label="The dates on which it opens each year are known"
        season={field.value}
        onChange={field.onChange}
      />
    </FieldGroup>
  );
}

interface SeasonPickerProps {
  label: string;
  season: Season | null;
  onChange: (season: Season | null) => void;
}

export function SeasonPicker({ label, season, onChange }: SeasonPickerProps): ReactNode {
  return (
    <div className="stack tight">
      <Checkbox
        label={label}
        checked={season !== null}
        onChange={() => onChange(season ? null : WHOLE_YEAR)}
      />
      {season && (
        <div className="row">
          <MonthDayPicker
            label="First"
            value={season.start}
            onChange={(start) => onChange({ ...season, start })}
          />
          <MonthDayPicker
            label="Last"
            value={season.end}
            onChange={(end) => onChange({ ...season, end })}
          />
        </div>
      )}
    </div>
  );
}

interface MonthDayPickerProps {
  label: string;
  /** MM-DD. */
  value: string;
  onChange: (value: string) => void;
}

function MonthDayPicker({ label, value, onChange }: MonthDayPickerProps): ReactNode {
  const [month = 1, day = 1] = value.split('-').map(Number);

  function selectDate(newMonth: number, newDay: number): void {
    const parts = [newMonth, Math.min(newDay, MONTH_LENGTHS[newMonth - 1] ?? newDay)];
    onChange(parts.map((part) => String(part).padStart(2, '0')).join('-'));
  }

  return (
    <div className={styles.inputRow}>
      <SelectField
        label={`${label} day`}
        value={day}
        onChange={(event) => selectDate(month, Number(event.target.value))}
      >
        {Array.from({ length: MONTH_LENGTHS[month - 1] ?? 0 }, (_, index) => (
          <option key={index}>{index + 1}</option>
        ))}
      </SelectField>
      <SelectField
        label={`${label} month`}
        value={month}
        onChange={(event) => selectDate(Number(event.target.value), day)}
      >
        {MONTH_LABELS.map((name, index) => (
          <option key={name} value={index + 1}>
            {name}
          </option>
        ))}
      </SelectField>
    </div>
  );
}
