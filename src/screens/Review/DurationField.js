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
import { isFieldUncertain } from '../../domain/entries/draft';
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

/** A TextInput does not size itself to its text, so the width is estimated from the tabular digits. */
function useInputWidth(text) {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_FONT_SCALES.display,
  );
  const separatorCount = text.replace(/[^.,:]/g, '').length;
  return (
    ((text.length - separatorCount) * 25 + separatorCount * 11 + 6) * fontScale
  );
}

function useCaption({ mode, startsTimer, durationMin }) {
  const { t } = useTranslation();
  if (!durationMin) {
    return t(
      startsTimer || mode === 'editTimer'
        ? 'review.duration.startsAtZero'
        : 'review.duration.missing',
    );
  }
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  const time = [
    hours > 0 && t('log.hoursShort', { hours }),
    minutes > 0 && t('review.duration.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
  return startsTimer || mode === 'editTimer'
    ? t('review.duration.soFar', { time })
    : time;
}

export function DurationField({ draft, error, onChange }) {
  const { t } = useTranslation();
  const { roundingMin } = useSelector(selectSettings);
  const caption = useCaption(draft);

  // The text that the user is typing; null shows the draft's value.
  const [typedText, setTypedText] = useState(null);
  const text =
    typedText ??
    (draft.durationMin ? formatMinutesAsHours(draft.durationMin) : '');
  const width = useInputWidth(text || PLACEHOLDER);

  const isMissing = error?.code === 'durationRequired';
  const isUnreadable =
    Boolean(typedText) &&
    !/^[.,]$/.test(typedText) &&
    parseDurationText(typedText) === null;
  const isUncertain = isFieldUncertain(draft, 'duration', 'durationMin');
  const shownError = isUnreadable
    ? { code: 'invalidDuration' }
    : !isMissing && error;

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
      error={translateError(shownError)}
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
          {caption}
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
