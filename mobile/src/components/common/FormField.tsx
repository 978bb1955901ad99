import { RADIUS, SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { defineStyles, useTheme } from '../../styles/theme';
import { AppText } from './AppText';

export interface FormFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Shown under the input, such as a rule or a character count. */
  hint?: string;
  /** An icon button inside the input's end. */
  trailing?: ReactNode;
}

/** A labelled react-hook-form text input. The field's error message must be translated already. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  trailing,
  style,
  ...inputProps
}: FormFieldProps<Values>): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View style={styles.field}>
      <AppText variant="secondaryStrong">{label}</AppText>
      <View>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            trailing !== undefined && styles.beforeTrailing,
            error && styles.invalid,
            style,
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error?.message && (
        <AppText role="alert" aria-live="polite" variant="secondary" color="danger">
          {error.message}
        </AppText>
      )}
      {hint && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  beforeTrailing: { paddingRight: 48 },
  trailing: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
  invalid: { borderColor: colors.danger },
}));
