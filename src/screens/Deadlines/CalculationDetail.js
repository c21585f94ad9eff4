import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListRow, ValueRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ClientAvatar } from '../../components/projects/ClientAvatar';
import { useFormatter } from '../../hooks/useFormatter';
import { useProjectWithClient } from '../../hooks/useProjectWithClient';
import { describeInputs } from './calculationText';
import { ResultCard } from './ResultCard';
import { ResultNotices } from './ResultNotices';
import { ShareButton } from './ShareButton';
import { StepLog } from './StepLog';

/** A saved calculation as it was counted. */
export function CalculationDetail({ calculation, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { project, client } = useProjectWithClient(calculation.projectId);

  return (
    <ScrollContent>
      <ResultCard resultAt={calculation.resultAt} />
      <ResultNotices calculation={calculation} />
      <RowGroup>
        {project && (
          <ListRow
            leading={<ClientAvatar client={client} />}
            title={project.name}
            subtitle={client?.name}
            onPress={() =>
              navigation.navigate('ProjectDetail', { projectId: project.id })
            }
          />
        )}
        {describeInputs(calculation, formatter).map(
          ({ name, label, value }) => (
            <ValueRow key={name} title={label} value={value} />
          ),
        )}
      </RowGroup>
      <StepLog calculation={calculation} />
      <ShareButton calculation={calculation} />
      <Button
        variant="plainDanger"
        icon={Trash}
        title={t('deadlines.calculation.delete')}
        onPress={onDelete}
      />
    </ScrollContent>
  );
}
