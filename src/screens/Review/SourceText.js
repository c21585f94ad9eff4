import AudioLines from 'lucide-react-native/icons/audio-lines';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/common/Touchable';
import { HighlightedText } from '../../components/entries/HighlightedText';
import { useTheme } from '../../context/ThemeContext';

const COLLAPSED_LINE_COUNT = 3;

/** What was heard or typed, with the recognized parts marked. A tap shows all of it. */
export function SourceText({ draft }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Icon = draft.source === 'voice' ? AudioLines : Keyboard;
  return (
    <Touchable
      label={t(`review.source.${draft.source}`, { text: draft.sourceText })}
      aria-expanded={isExpanded}
      hitSlop={12}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.row}
    >
      <Icon size={18} color={colors.textSecondary} />
      <HighlightedText
        variant="caption"
        color="textSecondary"
        text={draft.sourceText}
        spans={draft.spans}
        numberOfLines={isExpanded ? 0 : COLLAPSED_LINE_COUNT}
        style={styles.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, lineHeight: 20 },
});
