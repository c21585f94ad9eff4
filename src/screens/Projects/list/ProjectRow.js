import mapValues from 'lodash-es/mapValues';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { useTheme } from '../../../context/ThemeContext';
import { formatHours } from '../../../domain/entries/hours';
import { selectProjectMonthTotals } from '../../../store/projects/projectEntrySelectors';
import { selectClient } from '../../../store/projects/projectSelectors';
import { SummaryRow } from './SummaryRow';
import { useDueBadge } from './useDueBadge';

/** subtitle is 'client', or 'matterNumber' within one client. onOpen receives the project's id. */
export const ProjectRow = memo(function ProjectRow({
  project,
  subtitle = 'client',
  onOpen,
  ...rowProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const client = useSelector(state => selectClient(state, project.clientId));
  const totals = useSelector(
    state => selectProjectMonthTotals(state, project.id),
    shallowEqual,
  );
  const dueBadge = useDueBadge(project);

  const hours = mapValues(totals, formatHours);
  const details = subtitle === 'client' ? client?.name : project.matterNumber;
  const label = [
    project.name,
    details,
    t(`projects.urgencyLabel.${project.urgency}`),
    dueBadge?.label,
    t('projects.monthTotalsLabel', hours),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <SummaryRow
      client={client}
      label={label}
      onPress={() => onOpen(project.id)}
      names={
        <>
          <View style={styles.nameLine}>
            <AppText
              variant="bodyBold"
              color={project.status === 'open' ? 'text' : 'textSecondary'}
              numberOfLines={2}
              style={styles.name}
            >
              {project.name}
            </AppText>
            {project.urgency === 'high' && (
              <View>
                <Flag size={14} color={colors.danger} />
              </View>
            )}
          </View>
          {Boolean(details) && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {details}
            </AppText>
          )}
        </>
      }
      figures={
        <>
          {dueBadge && <Badge title={dueBadge.title} tone={dueBadge.tone} />}
          <AppText variant="small" color="textSecondary">
            {t('projects.hoursThisMonth', { hours: hours.total })}
          </AppText>
        </>
      }
      {...rowProps}
    />
  );
});

const styles = StyleSheet.create({
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
});
