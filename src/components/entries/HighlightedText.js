import { StyleSheet, Text } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { FONTS } from '../../theme/typography';
import { AppText } from '../common/AppText';

function splitIntoSegments(text, spans) {
  const segments = [];
  let index = 0;
  for (const { type, start, end } of spans) {
    segments.push(
      { text: text.slice(index, start) },
      { type, text: text.slice(start, end) },
    );
    index = end;
  }
  return [...segments, { text: text.slice(index) }];
}

/** Marks the spans of text that the parser recognized or a search matched, `[{ type, start, end }]` in order. */
export function HighlightedText({ text, spans, ...textProps }) {
  const styles = useStyles(createStyles);
  return (
    <AppText {...textProps}>
      {splitIntoSegments(text, spans).map((segment, index) =>
        segment.type ? (
          <Text key={index} style={[styles.highlight, styles[segment.type]]}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

function createHighlight(tone) {
  return { color: tone.text, backgroundColor: tone.background };
}

const createStyles = ({ colors, tones }) =>
  StyleSheet.create({
    highlight: { fontFamily: FONTS.semiBold, borderRadius: 6 },
    duration: createHighlight(tones.primary),
    timer: createHighlight(tones.primary),
    project: createHighlight(tones.project),
    date: createHighlight(tones.warning),
    billable: createHighlight({ ...tones.neutral, text: colors.text }),
    trigger: createHighlight(tones.success),
    match: createHighlight(tones.warning),
  });
