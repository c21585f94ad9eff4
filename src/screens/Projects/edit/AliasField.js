import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { FormTextField } from '../../../components/common/FormTextField';
import { addAlias } from '../../../domain/projects/projectEdit';

/** Edits the `aliases` and `aliasText` fields of form. Alias errors belong to `aliasText`. */
export function AliasField({ form }) {
  const { t } = useTranslation();
  const { control, trigger, clearErrors } = form;
  const aliases = useController({ control, name: 'aliases' }).field;
  const aliasText = useController({ control, name: 'aliasText' }).field;

  async function addTypedAlias() {
    if (await trigger('aliasText')) {
      aliases.onChange(addAlias(aliases.value, aliasText.value));
      aliasText.onChange('');
    }
  }

  function changeText(text) {
    clearErrors('aliasText');
    aliasText.onChange(text);
  }

  function removeAlias(alias) {
    clearErrors('aliasText');
    aliases.onChange(aliases.value.filter(other => other !== alias));
  }

  return (
    <View>
      <FormTextField
        control={control}
        name="aliasText"
        label={t('projects.form.aliases')}
        placeholder={t('projects.form.aliasPlaceholder')}
        hint={t('projects.form.aliasHint')}
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior={aliasText.value ? 'submit' : 'blurAndSubmit'}
        onChangeText={changeText}
        onSubmitEditing={addTypedAlias}
        inputStyle={styles.input}
        action={
          aliasText.value.trim() !== '' && (
            <Button
              title={t('projects.form.add')}
              label={t('projects.form.addAlias')}
              variant="plain"
              size="small"
              onPress={addTypedAlias}
            />
          )
        }
      />
      {aliases.value.length > 0 && (
        <ChipRow style={styles.chips}>
          {aliases.value.map(alias => (
            <Chip
              key={alias}
              title={alias}
              label={t('projects.form.removeAlias', { alias })}
              trailingIcon={X}
              onPress={() => removeAlias(alias)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { marginRight: 48 },
  chips: { marginTop: 4 },
});
