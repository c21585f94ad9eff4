import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge } from '../../../components/common/Badge';
import { ListRow, ValueRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { ClientAvatar } from '../../../components/projects/ClientAvatar';
import { resolveBillable } from '../../../domain/entries/billable';
import { selectSettings } from '../../../store/settings/settingsSlice';
import { TextRow } from './TextRow';
import { useMaxHeaderNameLength } from './useMaxHeaderNameLength';

export function ProjectFields({ project, client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSelector(selectSettings);
  const hasLongName = project.name.length > useMaxHeaderNameLength();
  const isBillable = resolveBillable({ project, settings });
  const urgency = t(`projects.urgency.${project.urgency}`);
  const urgencyProps =
    project.urgency === 'high'
      ? { trailing: <Badge title={urgency} icon={Flag} tone="danger" /> }
      : { value: urgency };

  return (
    <Section title={t('projects.detail.details')}>
      <RowGroup>
        {hasLongName && (
          <TextRow title={t('projects.detail.name')} text={project.name} />
        )}
        <ListRow
          leading={<ClientAvatar client={client} />}
          title={client.name}
          subtitle={t('projects.detail.client')}
          label={t('projects.detail.clientLabel', { name: client.name })}
          onPress={() =>
            navigation.navigate('ClientDetail', { clientId: client.id })
          }
        />
        <ValueRow
          accessible
          title={t('projects.form.matterNumber')}
          value={project.matterNumber || t('common.none')}
        />
        <ValueRow
          accessible
          title={t('projects.form.urgency')}
          {...urgencyProps}
        />
        <ValueRow
          accessible
          title={t('projects.form.defaultBillable')}
          value={t(isBillable ? 'common.billable' : 'common.nonBillable')}
        />
        {project.aliases.length > 0 && (
          <ValueRow
            accessible
            title={t('projects.form.aliases')}
            value={project.aliases.join(', ')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
