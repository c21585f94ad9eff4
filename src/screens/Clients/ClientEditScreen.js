import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { FormTextField } from '../../components/common/FormTextField';
import { getClientFormValues } from '../../domain/projects/clientForm';
import { mergeFormEdits } from '../../domain/projects/mergeFormEdits';
import { validateClient } from '../../domain/records/validation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { saveClientEdits } from '../../store/projects/clientThunks';
import {
  selectClient,
  selectClients,
} from '../../store/projects/projectSelectors';
import { RecordFormScreen } from '../Projects/edit/RecordFormScreen';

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

  const form = useValidatedForm({
    defaultValues: initialValues,
    validate: validateEdits,
  });
  const { control, setFocus } = form;

  return (
    <RecordFormScreen
      title={t(isNew ? 'projects.clients.newTitle' : 'projects.clients.edit')}
      notice={!isNew && !client && t('projects.clients.deletedMessage')}
      form={form}
      onSave={editedValues =>
        dispatch(saveClientEdits({ clientId, initialValues, editedValues }))
      }
      onSaved={savedId =>
        isNew
          ? navigation.replace('ClientDetail', { clientId: savedId })
          : navigation.goBack()
      }
    >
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
    </RecordFormScreen>
  );
}
