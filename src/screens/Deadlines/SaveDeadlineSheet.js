import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Sheet } from '../../components/common/Sheet';
import { SheetPage } from '../../components/common/SheetPage';
import { TextField } from '../../components/common/TextField';
import { NewProjectPage } from '../../components/projects/NewProjectPage';
import { ProjectPickerPage } from '../../components/projects/ProjectPickerPage';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { validateDeadlineTitle } from '../../domain/records/validation';
import { collapseWhitespace } from '../../domain/text/normalizeText';
import { useFormatter } from '../../hooks/useFormatter';
import { translateError } from '../../locales/translateError';
import { saveCalculation } from '../../store/calculations/saveCalculation';
import { formatMoment } from './formatMoment';

const TITLE_PAGE = { name: 'title' };

function TitlePage({ resultAt, title, onChangeTitle, onChoosePage }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const error = translateError(validateDeadlineTitle(title).title);
  return (
    <SheetPage title={t('deadlines.result.save')}>
      <TextField
        label={t('deadlines.save.name')}
        placeholder={t('deadlines.save.defaultTitle')}
        value={title}
        onChangeText={onChangeTitle}
        error={error}
        hint={t('deadlines.save.help', {
          date: formatMoment(resultAt, 'full', formatter),
        })}
        enterKeyHint="done"
      />
      <RowGroup>
        <ListRow
          icon={Plus}
          title={t('deadlines.save.newProject')}
          subtitle={t('deadlines.save.newProjectDetail')}
          isDisabled={Boolean(error)}
          onPress={() => onChoosePage({ name: 'newProject' })}
        />
        <ListRow
          icon={Briefcase}
          title={t('deadlines.save.existingProject')}
          subtitle={t('deadlines.save.existingProjectDetail')}
          isDisabled={Boolean(error)}
          onPress={() => onChoosePage({ name: 'picker' })}
        />
      </RowGroup>
    </SheetPage>
  );
}

/** Names the deadline, then adds it to a new or an existing project. It is open while calculation is not null. */
export function SaveDeadlineSheet({ calculation, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { haptics } = useServices();
  const [page, setPage] = useState(TITLE_PAGE);
  const [typedTitle, setTypedTitle] = useState(null);
  const isOpen = calculation !== null;

  function closeSheet() {
    setPage(TITLE_PAGE);
    setTypedTitle(null);
    onClose();
  }

  function saveToProject(projectId) {
    const title =
      collapseWhitespace(typedTitle ?? calculation.title) ||
      t('deadlines.save.defaultTitle');
    dispatch(saveCalculation({ ...calculation, title }, projectId));
    haptics.play('save');
    closeSheet();
    showToast({
      message: t('deadlines.save.saved'),
      actionLabel: t('deadlines.save.open'),
      onAction: () => navigation.navigate('ProjectDetail', { projectId }),
    });
  }

  function renderPage() {
    const showTitlePage = () => setPage(TITLE_PAGE);
    if (page.name === 'picker') {
      return (
        <ProjectPickerPage
          onSelect={saveToProject}
          onAddProject={projectName =>
            setPage({ name: 'newProject', projectName })
          }
          onBack={showTitlePage}
        />
      );
    }
    if (page.name === 'newProject') {
      return (
        <NewProjectPage
          initialName={page.projectName}
          submitTitle={t('deadlines.save.submit')}
          onCreate={saveToProject}
          onBack={showTitlePage}
        />
      );
    }
    return (
      <TitlePage
        resultAt={calculation.resultAt}
        title={typedTitle ?? calculation.title}
        onChangeTitle={setTypedTitle}
        onChoosePage={setPage}
      />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      hasUnsavedChanges={Boolean(typedTitle) || page.name === 'newProject'}
    >
      {isOpen && renderPage()}
    </Sheet>
  );
}
