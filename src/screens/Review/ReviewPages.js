import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { NewProjectPage } from '../../components/projects/NewProjectPage';
import { ProjectPickerPage } from '../../components/projects/ProjectPickerPage';
import {
  getNarrativeChanges,
  insertTemplate,
} from '../../domain/entries/draftNarrative';
import { draftChanged } from '../../store/drafts/draftsSlice';
import { selectClient } from '../../store/projects/projectSelectors';
import { selectSettings } from '../../store/settings/settingsSlice';
import { ReviewForm } from './ReviewForm';
import { TemplatesPage } from './TemplatesPage';

const FORM_PAGE = { name: 'form' };

/** The pickers replace the form inside the sheet, because iOS cannot swap one sheet for another. */
export function ReviewPages({ draft, position, onManageTemplates }) {
  const dispatch = useDispatch();
  const { roundingMin } = useSelector(selectSettings);
  const clientName = useSelector(
    state => selectClient(state, draft.clientId)?.name,
  );
  const [page, setPage] = useState(FORM_PAGE);

  const changeDraft = changes =>
    dispatch(draftChanged({ id: draft.id, ...changes }));
  const changeNarrative = field =>
    changeDraft(getNarrativeChanges(draft, field, roundingMin));
  const showForm = () => setPage(FORM_PAGE);
  const showNewProject = projectName =>
    setPage({
      name: 'newProject',
      projectName: projectName || (draft.unmatchedName ?? ''),
    });

  function selectProject(projectId) {
    changeDraft({
      projectId,
      uncertainFields: draft.uncertainFields.filter(
        field => field !== 'project',
      ),
    });
    showForm();
  }

  function selectTemplate(triggerWord) {
    changeNarrative(insertTemplate(draft, triggerWord));
    showForm();
  }

  switch (page.name) {
    case 'projects':
      return (
        <ProjectPickerPage
          selectedProjectId={draft.projectId}
          onSelect={selectProject}
          onAddProject={showNewProject}
          onBack={showForm}
        />
      );
    case 'newProject':
      return (
        <NewProjectPage
          initialName={page.projectName}
          initialClientName={clientName}
          onCreate={selectProject}
          onBack={showForm}
        />
      );
    case 'templates':
      return (
        <TemplatesPage
          onSelect={selectTemplate}
          onManage={onManageTemplates}
          onBack={showForm}
        />
      );
    default:
      return (
        <ReviewForm
          draft={draft}
          position={position}
          onChange={changeDraft}
          onChangeNarrative={changeNarrative}
          onSelectProject={selectProject}
          onAddProject={showNewProject}
          onOpenPage={name => setPage({ name })}
        />
      );
  }
}
