import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { NewProjectPage } from '../../components/projects/NewProjectPage';
import { ProjectPickerPage } from '../../components/projects/ProjectPickerPage';
import { insertTemplate } from '../../domain/entries/draftNarrative';
import { changeNarrative, chooseProject } from '../../store/drafts/draftThunks';
import { selectClient } from '../../store/projects/projectSelectors';
import { ReviewForm } from './ReviewForm';
import { TemplatesPage } from './TemplatesPage';

const FORM_PAGE = { name: 'form' };

/** The pickers replace the form inside the sheet, because iOS cannot swap one sheet for another. */
export function ReviewPages({ draft, position, onManageTemplates }) {
  const dispatch = useDispatch();
  const clientName = useSelector(
    state => selectClient(state, draft.clientId)?.name,
  );
  const [page, setPage] = useState(FORM_PAGE);

  const showForm = () => setPage(FORM_PAGE);
  const showNewProject = projectName =>
    setPage({
      name: 'newProject',
      projectName: projectName || (draft.unmatchedName ?? ''),
    });

  function handleSelectProject(projectId) {
    dispatch(chooseProject(draft.id, projectId));
    showForm();
  }

  function handleSelectTemplate(triggerWord) {
    const field = insertTemplate(draft, triggerWord);
    dispatch(changeNarrative(draft.id, field));

    // A template that ends the narrative usually needs more words, as in "Prepare for".
    setPage({ ...FORM_PAGE, shouldFocusNarrative: field.text.endsWith(' ') });
  }

  switch (page.name) {
    case 'projects':
      return (
        <ProjectPickerPage
          selectedProjectId={draft.projectId}
          onSelect={handleSelectProject}
          onAddProject={showNewProject}
          onBack={showForm}
        />
      );
    case 'newProject':
      return (
        <NewProjectPage
          initialName={page.projectName}
          initialClientName={clientName}
          onCreate={handleSelectProject}
          onBack={showForm}
        />
      );
    case 'templates':
      return (
        <TemplatesPage
          onSelect={handleSelectTemplate}
          onManage={onManageTemplates}
          onBack={showForm}
        />
      );
    default:
      return (
        <ReviewForm
          draft={draft}
          position={position}
          shouldFocusNarrative={page.shouldFocusNarrative}
          onSelectProject={handleSelectProject}
          onAddProject={showNewProject}
          onOpenPage={name => setPage({ name })}
        />
      );
  }
}
