import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { getClientFormValues } from '../../domain/projects/clientForm';
import { mergeFormEdits } from '../../domain/projects/mergeFormEdits';
import { validateClient } from '../../domain/records/validation';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { saveClientEdits } from '../../store/projects/clientThunks';
import {
  selectClient,
  selectClients,
} from '../../store/projects/projectSelectors';

/** Edits `params.clientId`, or creates a client. */
export function ClientEditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const clientId = route.params?.clientId;
  const isNew = clientId === undefined;
  const clients = useSelector(selectClients);
  const client = useSelector(state => selectClient(state, clientId));
  const [initialValues] = useState(() => getClientFormValues(client));

  // Validates what Save would store, which includes changes that sync brought.
  function validateEdits(editedValues) {
    const values = mergeFormEdits({
      initialValues,
      editedValues,
      currentValues: client ? getClientFormValues(client) : initialValues,
    });
    return validateClient({ ...values, id: clientId }, clients);
  }

  const { control, handleSubmit, setFocus, formState } = useValidatedForm({
    defaultValues: initialValues,
    validate: validateEdits,
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const leaveScreen = useLeaveGuard(isDirty);

  const submitForm = handleSubmit(editedValues => {
    const savedId = dispatch(
      saveClientEdits({ clientId, initialValues, editedValues }),
    );
    leaveScreen(() =>
      isNew
        ? navigation.replace('ClientDetail', { clientId: savedId })
        : navigation.goBack(),
    );
  });

  return (
    <Screen
      title={t(isNew ? 'projects.clients.newTitle' : 'projects.clients.edit')}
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
        {!isNew && !client && (
          <Notice message={t('projects.clients.deletedMessage')} />
        )}
        <FormTextField
          control={control}
          name="name"
          label={t('projects.clients.name')}
          placeholder={t('projects.clients.namePlaceholder')}
          autoFocus={isNew}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('code')}
        />
        <FormTextField
          control={control}
          name="code"
          label={t('projects.clients.code')}
          placeholder={t('projects.form.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('notes')}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('projects.clients.notes')}
          placeholder={t('projects.form.optional')}
          multiline
        />
      </ScrollContent>
    </Screen>
  );
}
