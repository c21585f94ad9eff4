import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { ValueRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import {
  selectClientAllTimeTotals,
  selectClientMonthTotals,
} from '../../store/projects/projectEntrySelectors';
import { SPACING } from '../../theme/metrics';
import { HoursCard } from '../Projects/detail/HoursCard';
import { TextRow } from '../Projects/detail/TextRow';
import { useMaxHeaderNameLength } from '../Projects/detail/useMaxHeaderNameLength';

/** Everything in a client's detail above its projects. */
export function ClientOverview({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const monthTotals = useSelector(state =>
    selectClientMonthTotals(state, client.id),
  );
  const allTimeTotals = useSelector(state =>
    selectClientAllTimeTotals(state, client.id),
  );
  const hasLongName = client.name.length > useMaxHeaderNameLength();
  const hasCode = Boolean(client.code);
  const hasNotes = Boolean(client.notes);

  return (
    <View style={styles.overview}>
      <HoursCard monthTotals={monthTotals} allTimeTotals={allTimeTotals} />
      {(hasLongName || hasCode || hasNotes) && (
        <RowGroup>
          {hasLongName && (
            <TextRow title={t('projects.detail.name')} text={client.name} />
          )}
          {hasCode && (
            <ValueRow
              accessible
              title={t('projects.clients.code')}
              value={client.code}
            />
          )}
          {hasNotes && (
            <TextRow title={t('projects.clients.notes')} text={client.notes} />
          )}
        </RowGroup>
      )}
      <Button
        title={t('projects.list.add')}
        icon={Plus}
        onPress={() =>
          navigation.navigate('ProjectEdit', { clientId: client.id })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.gap } });
