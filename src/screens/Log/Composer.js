import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppTextInput } from '../../components/common/AppTextInput';
import { Chip } from '../../components/common/Chip';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import {
  KeyboardBar,
  SuggestionBar,
} from '../../components/entries/SuggestionBar';
import { useTheme } from '../../context/ThemeContext';
import { checkTypedInput } from '../../domain/records/validation';
import { useShorthandInput } from '../../hooks/useShorthandInput';
import { useStyles } from '../../hooks/useStyles';
import { translateError } from '../../locales/translateError';
import { selectIsMicrophoneDisabled } from '../../store/device/deviceSlice';
import {
  entryFieldChanged,
  entryFieldCleared,
  selectEntryField,
} from '../../store/drafts/entryFieldSlice';
import { reviewFieldText } from '../../store/review/reviewInput';
import { MicButton } from './MicButton';
import { useDictationResult } from './useDictationResult';
import { useMicGesture } from './useMicGesture';

const PREFIXES = { project: '@', time: '#', template: ';' };

/** Types the three characters that a phone's letter keyboard hides. */
function PrefixBar({ onInsert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <KeyboardBar>
      {Object.entries(PREFIXES).map(([name, prefix]) => (
        <Chip
          key={name}
          title={`${prefix} ${t(`log.prefixes.${name}`)}`}
          onPress={() => onInsert(prefix)}
        />
      ))}
      <Chip
        title={t('log.prefixes.help')}
        onPress={() => navigation.navigate('Help')}
      />
    </KeyboardBar>
  );
}

/** The entry field and the mic. New entries are dated date unless they name another day. */
export function Composer({ date }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const isMicrophoneDisabled = useSelector(selectIsMicrophoneDisabled);
  const micGestureProps = useMicGesture();
  const field = useSelector(selectEntryField);
  const [isFocused, setIsFocused] = useState(false);
  const { inputProps, suggestions, selectSuggestion, insertPrefix } =
    useShorthandInput({
      ...field,
      onChange: nextField => dispatch(entryFieldChanged(nextField)),
    });
  const hasText = field.text.trim() !== '';
  const lengthError = checkTypedInput(field.text);

  useDictationResult(date);

  function submitEntry() {
    if (hasText && !lengthError) {
      Keyboard.dismiss();
      dispatch(reviewFieldText({ ...field, defaultDate: date }));
      dispatch(entryFieldCleared());
    }
  }

  return (
    <>
      {lengthError && (
        <Notice tone="danger" message={translateError(lengthError)} />
      )}
      {suggestions.length > 0 ? (
        <SuggestionBar suggestions={suggestions} onSelect={selectSuggestion} />
      ) : (
        isFocused && <PrefixBar onInsert={insertPrefix} />
      )}
      <View style={styles.row}>
        <View style={[styles.field, isFocused && styles.focusedField]}>
          {!hasText && <KeyboardIcon size={18} color={colors.textSecondary} />}
          <AppTextInput
            label={t('log.typeEntry')}
            placeholder={t('log.typeEntry')}
            multiline
            blurOnSubmit
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submitEntry}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
            {...inputProps}
          />
          {hasText && (
            <IconButton
              icon={ArrowUp}
              label={t('log.reviewEntry')}
              isDisabled={Boolean(lengthError)}
              onPress={submitEntry}
              style={styles.submit}
            />
          )}
        </View>
        <MicButton
          label={t('log.dictate')}
          accessibilityHint={t('log.dictateHint')}
          isDisabled={isMicrophoneDisabled}
          {...micGestureProps}
        />
      </View>
    </>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      marginBottom: 4,
      paddingLeft: 18,
      paddingRight: 4,
      borderRadius: 27,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    focusedField: { borderColor: colors.primary },
    input: {
      flex: 1,
      minHeight: 52,
      maxHeight: 130,
      paddingTop: 16,
      paddingBottom: 16,
    },
    submit: { alignSelf: 'flex-end', marginBottom: 4 },
  });
