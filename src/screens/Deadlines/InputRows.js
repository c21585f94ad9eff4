import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ValueRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useFormatter } from '../../hooks/useFormatter';
import { translateError } from '../../locales/translateError';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { describeInputs } from './calculationText';
import { PresetRow } from './PresetRow';

function InputRow({ label, value, error, onPress }) {
  return (
    <View>
      <ValueRow
        label={`${label}, ${value}`}
        title={label}
        value={value}
        onPress={onPress}
        style={styles.row}
      />
      {error && (
        <AppText
          role="alert"
          variant="caption"
          color="danger"
          style={styles.error}
        >
          {translateError(error)}
        </AppText>
      )}
    </View>
  );
}

/** The calculator's inputs. onEdit receives the name of the pressed row. */
export function InputRows({ calculator, onEdit }) {
  const formatter = useFormatter();
  const { fields, input, errors, changeFields } = calculator;
  const errorsByRow = { triggerDate: errors.triggerAt, period: errors.amount };
  return (
    <RowGroup>
      <PresetRow
        preset={fields.preset}
        onPress={() => onEdit('preset')}
        onClear={() => changeFields({ preset: null })}
      />
      {describeInputs(input, formatter).map(({ name, label, value }) => (
        <InputRow
          key={name}
          label={label}
          value={value}
          error={errorsByRow[name]}
          onPress={() => onEdit(name)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE },
  error: { marginTop: -6, paddingHorizontal: 16, paddingBottom: 10 },
});
