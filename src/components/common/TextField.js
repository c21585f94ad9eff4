import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';

/** A labelled text input. action is an element in the top right corner. */
export function TextField({
  label,
  error,
  hint,
  action,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused} style={style}>
      <AppText
        aria-hidden
        variant="label"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </AppText>
      <AppTextInput
        label={label}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
        {...inputProps}
      />
      {action && <View style={styles.action}>{action}</View>}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 14, paddingTop: 11, marginBottom: -6 },
  input: { minHeight: 44, paddingHorizontal: 14, paddingVertical: 10 },
  multiline: { lineHeight: 22, minHeight: 58, paddingTop: 0, marginTop: 14 },
  action: { position: 'absolute', top: -3, right: 0 },
});
