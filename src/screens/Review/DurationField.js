import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { AppTextInput } from '../../components/common/AppTextInput';
import { FieldFrame } from '../../components/common/FieldFrame';
import { IconButton } from '../../components/common/IconButton';
import { parseDurationText } from '../../domain/entries/durationText';
import {
  formatMinutesAsHours,
  roundUpDuration,
  stepDuration,
} from '../../domain/entries/hours';
import { translateError } from '../../locales/translateError';
import { selectSettings } from '../../store/settings/settingsSlice';
import { MAX_FONT_SCALES, TYPOGRAPHY } from '../../theme/typography';

const PLACEHOLDER = '0.0';
const MAX_TEXT_LENGTH = 6;
const DIGIT_WIDTH = 25;
const SEPARATOR_WIDTH = 11;
const CURSOR_WIDTH = 6;

/** A TextInput does not size itself to its text, so the width is estimated from the tabular digits. */
function useInputWidth(text) {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_FONT_SCALES.display,
  );
  const separatorCount = text.replace(/[^.,:]/g, '').length;
  return (
    ((text.length - separatorCount) * DIGIT_WIDTH +
      separatorCount * SEPARATOR_WIDTH +
      CURSOR_WIDTH) *
    fontScale
  );
}

function formatCaption({ mode, startsTimer, durationMin }, t) {
  const minutes = durationMin ?? 0;
  if (startsTimer || mode === 'editTimer') {
    return minutes > 0
      ? t('review.duration.soFar', { minutes })
      : t('review.duration.startsAtZero');
  }
  return minutes > 0
    ? t('review.duration.minutes', { minutes })
    : t('review.duration.missing');
}

/** A missing duration is explained beside Save, and a lone separator is the start of a number. */
function getVisibleError(typedText, draftError) {
  if (
    typedText &&
    !['.', ','].includes(typedText) &&
    parseDurationText(typedText) === null
  ) {
    return { code: 'invalidDuration' };
  }
  return draftError?.code === 'durationRequired' ? undefined : draftError;
}

export function DurationField({ draft, error, onChange }) {
  const { t } = useTranslation();
  const { roundingMin } = useSelector(selectSettings);

  // The text that the user is typing; null shows the draft's value.
  const [typedText, setTypedText] = useState(null);
  const text =
    typedText ??
    (draft.durationMin ? formatMinutesAsHours(draft.durationMin) : '');
  const width = useInputWidth(text || PLACEHOLDER);

  const isMissing = error?.code === 'durationRequired';
  const isUncertain = draft.uncertainFields.includes('durationMin');

  function handleChangeText(nextText) {
    const minutes = parseDurationText(nextText);
    setTypedText(nextText);
    onChange(minutes === null ? null : roundUpDuration(minutes, roundingMin));
  }

  function stepBy(direction) {
    setTypedText(null);
    onChange(stepDuration(draft.durationMin ?? 0, roundingMin, direction));
  }

  return (
    <FieldFrame
      isFocused={typedText !== null}
      isUncertain={isUncertain || (isMissing && !draft.startsTimer)}
      hint={isUncertain ? t('review.uncertain.duration') : undefined}
      error={translateError(getVisibleError(typedText, error))}
      frameStyle={styles.frame}
    >
      <IconButton
        icon={Minus}
        variant="neutral"
        label={t('review.duration.decrease')}
        isDisabled={!draft.durationMin}
        onPress={() => stepBy(-1)}
      />
      <View style={styles.center}>
        <View style={styles.value}>
          <AppTextInput
            label={t('review.duration.label')}
            value={text}
            placeholder={PLACEHOLDER}
            inputMode="decimal"
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={MAX_FONT_SCALES.display}
            selectTextOnFocus
            onChangeText={handleChangeText}
            onFocus={() => setTypedText(text)}
            onBlur={() => setTypedText(null)}
            style={[styles.input, { width }]}
          />
          <AppText color="textSecondary" style={styles.unit}>
            {t('review.duration.unit')}
          </AppText>
        </View>
        <AppText
          aria-live="polite"
          variant="caption"
          color="textSecondary"
          isCentered
        >
          {formatCaption(draft, t)}
        </AppText>
      </View>
      <IconButton
        icon={Plus}
        variant="neutral"
        label={t('review.duration.increase')}
        onPress={() => stepBy(1)}
      />
    </FieldFrame>
  );
}

const { fontFamily, fontSize, letterSpacing } = TYPOGRAPHY.display;

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 10,
  },
  center: { flex: 1, alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    fontFamily,
    fontSize,
    letterSpacing,
    fontVariant: ['tabular-nums'],
    minHeight: 46,
    textAlign: 'center',
  },
  unit: { marginBottom: 4 },
});
