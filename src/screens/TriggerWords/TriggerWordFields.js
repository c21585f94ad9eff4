import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../components/common/FormTextField';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { LIMITS } from '../../domain/records/validation';
import { findOverriddenBuiltIn } from '../../domain/triggerWords/overrides';
import { SPACING } from '../../theme/metrics';

function BillableField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'defaultBillable' });
  return (
    <SegmentedControl
      label={t('triggerWords.editor.billable')}
      options={[
        { value: null, label: t('triggerWords.editor.noDefault') },
        { value: true, label: t('common.billable') },
        { value: false, label: t('common.nonBillable') },
      ]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** word is the form's current word, without its `;`. */
export function TriggerWordFields({ form: { control, setFocus }, word }) {
  const { t } = useTranslation();
  const builtIn = findOverriddenBuiltIn(word);
  const wordHint = builtIn
    ? t('triggerWords.editor.overrideHint', {
        word: builtIn.word,
        expansion: builtIn.expansion,
      })
    : t('triggerWords.editor.wordHint', {
        minLength: LIMITS.minTriggerWordLength,
        maxLength: LIMITS.maxTriggerWordLength,
      });

  return (
    <>
      <FormTextField
        control={control}
        name="word"
        label={t('triggerWords.editor.word')}
        placeholder={t('triggerWords.editor.wordPlaceholder')}
        hint={wordHint}
        autoFocus={word === ''}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('expansion')}
      />
      <FormTextField
        control={control}
        name="expansion"
        label={t('triggerWords.editor.expansion')}
        placeholder={t('triggerWords.editor.expansionPlaceholder')}
        multiline
      />
      <Section
        title={t('triggerWords.editor.defaults')}
        footnote={t('triggerWords.editor.defaultsFootnote')}
      >
        <View style={styles.defaults}>
          <BillableField control={control} />
          <FormTextField
            control={control}
            name="durationText"
            label={t('triggerWords.editor.duration')}
            placeholder={t('triggerWords.editor.durationPlaceholder')}
            inputMode="decimal"
          />
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ defaults: { gap: SPACING.gap } });
