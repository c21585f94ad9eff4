import orderBy from 'lodash-es/orderBy';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { useToast } from '../../../context/ToastContext';
import { listOpenDeadlines } from '../../../domain/projects/projectDeadlines';
import { selectProject } from '../../../store/projects/projectSelectors';
import { saveDeadlineEdits } from '../../../store/projects/saveDeadlineEdits';
import { saveProjectDeadline } from '../../../store/projects/saveProjectDeadline';
import { createId } from '../../../store/records/saveRecords';
import { DeadlineRow } from './DeadlineRow';
import { DeadlineSheet } from './DeadlineSheet';

function listDoneDeadlines(deadlines) {
  return orderBy(
    deadlines.filter(deadline => deadline.completedAt && !deadline.deleted),
    'dueAt',
    'desc',
  );
}

function useDeadlineActions(projectId) {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const showToast = useToast();

  function changeDeadline(changes) {
    // Undo can outlive the project, which another device may delete.
    if (selectProject(getState(), projectId)) {
      dispatch(saveProjectDeadline(projectId, changes));
    }
  }

  return {
    saveEdits: (deadlineId, edits) =>
      dispatch(saveDeadlineEdits({ projectId, deadlineId, ...edits })),

    toggleDone({ id, completedAt }) {
      if (completedAt) {
        changeDeadline({ id, completedAt: null });
        return;
      }
      changeDeadline({ id, completedAt: new Date().toISOString() });
      showToast({
        message: t('projects.deadlines.markedDone'),
        onAction: () => changeDeadline({ id, completedAt: null }),
      });
    },

    deleteDeadline(id) {
      changeDeadline({ id, deleted: true });
      showToast({
        message: t('projects.deadlines.deleted'),
        onAction: () => changeDeadline({ id, deleted: false }),
      });
    },
  };
}

export function DeadlineSection({ project }) {
  const { t } = useTranslation();
  const actions = useDeadlineActions(project.id);
  const [editedId, setEditedId] = useState(null);
  const [showsDone, setShowsDone] = useState(false);
  const doneDeadlines = listDoneDeadlines(project.deadlines);
  const shownDeadlines = [
    ...listOpenDeadlines(project.deadlines),
    ...(showsDone ? doneDeadlines : []),
  ];

  return (
    <Section title={t('projects.deadlines.title')}>
      <RowGroup>
        {shownDeadlines.map(deadline => (
          <DeadlineRow
            key={deadline.id}
            deadline={deadline}
            isProjectOpen={project.status === 'open'}
            onToggleDone={() => actions.toggleDone(deadline)}
            onEdit={() => setEditedId(deadline.id)}
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('projects.deadlines.add')}
          titleColor="primary"
          trailing={null}
          onPress={() => setEditedId(createId())}
        />
        {doneDeadlines.length > 0 && (
          <Button
            title={t(`projects.deadlines.${showsDone ? 'hide' : 'show'}Done`, {
              count: doneDeadlines.length,
            })}
            variant="plainMuted"
            size="small"
            onPress={() => setShowsDone(!showsDone)}
          />
        )}
      </RowGroup>
      {editedId && (
        <DeadlineSheet
          deadline={project.deadlines.find(({ id }) => id === editedId)}
          onSave={edits => actions.saveEdits(editedId, edits)}
          onDelete={() => actions.deleteDeadline(editedId)}
          onClose={() => setEditedId(null)}
        />
      )}
    </Section>
  );
}
