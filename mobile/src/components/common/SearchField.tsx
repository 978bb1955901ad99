import { RADIUS, SPACING } from '@vieiro/common/tokens';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { defineStyles, useTheme } from '../../styles/theme';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, placeholder, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation('explore');
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Search size={20} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.3}
        style={styles.input}
      />
      {value ? (
        <IconButton
          Icon={X}
          color="textMuted"
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
  },
}));
