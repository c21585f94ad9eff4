import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { selectProjects } from '../../store/projects/projectSelectors';
import { SPACING } from '../../theme/metrics';

export function LogLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasProjects = useSelector(state => selectProjects(state).length > 0);
  return (
    <View>
      {!hasProjects && (
        <RowGroup style={styles.addProjects}>
          <ListRow
            icon={Briefcase}
            title={t('log.addProjects')}
            subtitle={t('log.addProjectsDetail')}
            onPress={() =>
              navigation.navigate('ProjectEdit', { returnsAfterSave: true })
            }
          />
        </RowGroup>
      )}
      <Button
        title={t('log.help')}
        icon={CircleQuestionMark}
        variant="plainMuted"
        size="small"
        onPress={() => navigation.navigate('Help')}
        style={styles.help}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  addProjects: { marginTop: SPACING.gap },
  help: { alignSelf: 'center', marginTop: 6 },
});
