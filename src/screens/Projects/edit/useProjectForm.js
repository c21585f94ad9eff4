import pickBy from 'lodash-es/pickBy';
import { useState } from 'react';
import { useStore } from 'react-redux';
import {
  getProjectFormValues,
  mergeProjectEdits,
} from '../../../domain/projects/projectEdit';
import { validateProjectForm } from '../../../domain/projects/projectForm';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  selectClient,
  selectClients,
  selectProjects,
} from '../../../store/projects/projectSelectors';
import {
  saveProjectEdits,
  selectProjectFormValues,
} from '../../../store/projects/projectThunks';

/**
 * The form of the project with projectId, or of a new project for the optional
 * clientId. saveEdits(editedValues) returns the project's id.
 */
export function useProjectForm({ projectId, clientId }) {
  const { dispatch, getState } = useStore();
  const [initialValues] = useState(
    () =>
      selectProjectFormValues(getState(), projectId) ??
      getProjectFormValues(undefined, selectClient(getState(), clientId)),
  );

  // Validates what Save would store, which includes changes that sync brought.
  function validateEdits(editedValues) {
    const state = getState();
    const values = mergeProjectEdits({
      initialValues,
      editedValues,
      currentValues: selectProjectFormValues(state, projectId) ?? initialValues,
    });
    const { aliases, ...errors } = validateProjectForm(
      { ...values, id: projectId },
      { clients: selectClients(state), projects: selectProjects(state) },
    );
    return pickBy({ ...errors, aliasText: aliases });
  }

  return {
    form: useValidatedForm({
      defaultValues: initialValues,
      validate: validateEdits,
    }),
    saveEdits: editedValues =>
      dispatch(saveProjectEdits({ projectId, initialValues, editedValues })),
  };
}
