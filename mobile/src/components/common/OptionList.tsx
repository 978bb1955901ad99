import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceMark } from './ChoiceMark';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionListProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice from a short list. */
export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            onPress={() => onChange(option.value)}
            trailing={<ChoiceMark isChecked={option.value === value} />}
          />
        ))}
      </ListGroup>
    </View>
  );
}
