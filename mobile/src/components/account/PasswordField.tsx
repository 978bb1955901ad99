import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../common/FormField';
import { IconButton } from '../common/IconButton';

export function PasswordField<Values extends FieldValues>(
  fieldProps: FormFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation('account');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          Icon={isRevealed ? EyeOff : Eye}
          color="textMuted"
          label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
