import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';

/** The `name` field of a project form. */
export function ProjectNameField(textFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="name"
      label={t('review.picker.projectName')}
      placeholder={t('review.picker.projectNamePlaceholder')}
      autoCapitalize="words"
      enterKeyHint="next"
      submitBehavior="submit"
      {...textFieldProps}
    />
  );
}
