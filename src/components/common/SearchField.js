import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';

export function SearchField({
  value,
  onChangeText,
  placeholder,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame isFocused={isFocused} style={style} frameStyle={styles.frame}>
      <Search size={18} color={colors.textSecondary} />
      <AppTextInput
        role="searchbox"
        label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plainMuted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
  },
  input: { flex: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: 8 },
});
