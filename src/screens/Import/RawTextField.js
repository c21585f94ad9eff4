import { TextField } from '../../components/common/TextField';

/** A field for delimited text, which the keyboard must not correct or capitalize. */
export function RawTextField(fieldProps) {
  return (
    <TextField
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      {...fieldProps}
    />
  );
}
