import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTheme } from '../../styles/theme';

export function ChoiceMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  if (isChecked) return <CircleCheck size={24} color={colors.accent} />;
  return <Circle size={24} strokeWidth={1.25} color={colors.textMuted} />;
}
