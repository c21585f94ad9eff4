import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TwoPanes } from '../../components/common/TwoPanes';
import { useLayout } from '../../hooks/useLayout';
import { selectProjectGroups } from '../../store/projects/projectListSelectors';
import {
  selectClient,
  selectClients,
  selectProject,
} from '../../store/projects/projectSelectors';
import { SPACING } from '../../theme/metrics';
import { ClientDetail } from '../Clients/ClientDetail';
import { ClientList } from '../Clients/ClientList';
import { ProjectDetail } from './detail/ProjectDetail';
import { ProjectList } from './list/ProjectList';

const VIEWS = {
  projects: {
    List: ProjectList,
    Detail: ProjectDetail,
    detailRoute: 'ProjectDetail',
    editRoute: 'ProjectEdit',
    idName: 'projectId',
    addLabelKey: 'projects.list.add',
    selectRecord: selectProject,
    selectFirstRecord: state => selectProjectGroups(state)[0]?.projects[0],
  },
  clients: {
    List: ClientList,
    Detail: ClientDetail,
    detailRoute: 'ClientDetail',
    editRoute: 'ClientEdit',
    idName: 'clientId',
    addLabelKey: 'projects.clients.add',
    selectRecord: selectClient,
    selectFirstRecord: state => selectClients(state)[0],
  },
};

/** Returns [selectedId, setSelectedId] for the detail pane, which falls back to the first record of view. */
function useSelection(view) {
  const [storedId, setSelectedId] = useState();
  const selectedId = useSelector(
    state =>
      (view.selectRecord(state, storedId) ?? view.selectFirstRecord(state))?.id,
  );
  // Storing the fallback keeps the pane on its record when the list is reordered.
  if (selectedId !== storedId) {
    setSelectedId(selectedId);
  }
  return [selectedId, setSelectedId];
}

export function ProjectsScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const [viewName, setViewName] = useState('projects');
  const view = VIEWS[viewName];
  const [selectedId, setSelectedId] = useSelection(view);
  const showsDetail = hasTwoPanes && selectedId !== undefined;

  const pushDetail = useCallback(
    id => navigation.navigate(view.detailRoute, { [view.idName]: id }),
    [navigation, view],
  );
  const addRecord = () => navigation.navigate(view.editRoute);

  const listPane = (
    <>
      <ScreenHeader
        title={t('projects.title')}
        actions={
          <IconButton
            icon={Plus}
            variant="primary"
            label={t(view.addLabelKey)}
            onPress={addRecord}
          />
        }
      />
      <SegmentedControl
        label={t('projects.views.label')}
        options={Object.keys(VIEWS).map(value => ({
          value,
          label: t(`projects.views.${value}`),
        }))}
        value={viewName}
        onChange={setViewName}
        style={styles.views}
      />
      <view.List
        selectedId={showsDetail ? selectedId : null}
        onOpen={showsDetail ? setSelectedId : pushDetail}
        onAdd={addRecord}
      />
    </>
  );

  return (
    <Screen isFullWidth={showsDetail}>
      {showsDetail ? (
        <TwoPanes
          primary={listPane}
          secondary={<view.Detail key={selectedId} id={selectedId} />}
        />
      ) : (
        listPane
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: SPACING.screen, marginBottom: SPACING.gap },
});
