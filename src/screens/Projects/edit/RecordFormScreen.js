import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';

/**
 * The screen around the fields of a project or client form. onSave(values)
 * returns the record's id, and onSaved(id) then leaves the screen.
 */
export function RecordFormScreen({
  title,
  notice,
  form,
  onSave,
  onSaved,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const leaveScreen = useLeaveGuard(isDirty);

  const submitForm = form.handleSubmit(editedValues => {
    const savedId = onSave(editedValues);
    leaveScreen(() => onSaved(savedId));
  });

  return (
    <Screen
      title={title}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          title={t('common.save')}
          isDisabled={isSubmitting || isSubmitSuccessful}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        {Boolean(notice) && <Notice message={notice} />}
        {children}
      </ScrollContent>
    </Screen>
  );
}
