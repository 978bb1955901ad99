import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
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
  const { colors } = useTheme();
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
            trailing={
              option.value === value ? (
                <CircleCheck size={24} color={colors.accent} />
              ) : (
                <Circle size={24} strokeWidth={1.25} color={colors.textMuted} />
              )
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}
