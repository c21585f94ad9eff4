import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { findClientByName } from '../../domain/projects/projectForm';
import {
  foldText,
  includesAllTerms,
  splitSearchTerms,
} from '../../domain/text/normalizeText';
import { selectClients } from '../../store/projects/projectSelectors';
import { Chip, ChipRow } from '../common/Chip';
import { FormTextField } from '../common/FormTextField';

const MAX_SUGGESTION_COUNT = 5;

/** The `clientName` field of a project form, which suggests existing clients. */
export function ClientNameField({ control, ...textFieldProps }) {
  const { t } = useTranslation();
  const clients = useSelector(selectClients);
  const { field } = useController({ control, name: 'clientName' });
  const terms = splitSearchTerms(field.value);
  const isExistingClient = findClientByName(clients, field.value) !== undefined;
  const suggestions = isExistingClient
    ? []
    : clients
        .filter(client => includesAllTerms(foldText(client.name), terms))
        .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View>
      <FormTextField
        control={control}
        name="clientName"
        label={t('review.picker.client')}
        placeholder={t('review.picker.clientPlaceholder')}
        hint={
          terms.length > 0 && !isExistingClient
            ? t('review.picker.newClientHint')
            : undefined
        }
        autoCapitalize="words"
        autoCorrect={false}
        {...textFieldProps}
      />
      {suggestions.length > 0 && (
        <ChipRow style={styles.suggestions}>
          {suggestions.map(client => (
            <Chip
              key={client.id}
              title={client.name}
              onPress={() => field.onChange(client.name)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { marginTop: 4 } });
