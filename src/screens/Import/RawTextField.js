import { StyleSheet, useWindowDimensions } from 'react-native';
import { TextField } from '../../components/common/TextField';
import { DEFAULT_MAX_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';

const VISIBLE_LINE_COUNT = 4;

/** A field of fixed height for delimited text, which the keyboard must not correct or capitalize. */
export function RawTextField(fieldProps) {
  const { fontScale } = useWindowDimensions();
  const lineHeight =
    TYPOGRAPHY.body.lineHeight * Math.min(fontScale, DEFAULT_MAX_FONT_SCALE);
  return (
    <TextField
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      inputStyle={[styles.input, { height: VISIBLE_LINE_COUNT * lineHeight }]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TYPOGRAPHY.body, marginBottom: 12, paddingBottom: 0 },
});
