import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { DatePickerDialog } from '../../components/common/DatePickerDialog';
import { IconButton } from '../../components/common/IconButton';
import { Touchable } from '../../components/common/Touchable';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { isCurrentYear } from '../../domain/dates/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../store/device/deviceSlice';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';

export function LogHeader({ date, onSelectDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useSelector(selectToday);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const isToday = date === today;

  return (
    <View style={styles.header}>
      <AppText variant="label" color="textSecondary" numberOfLines={1}>
        {formatDate(date, isCurrentYear(date, today) ? 'long' : 'full')}
      </AppText>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={t('log.goToDate')}
          onPress={() => setIsPickingDate(true)}
          style={styles.title}
        >
          <AppText role="heading" variant="title" numberOfLines={1}>
            {isToday ? t('common.today') : formatDate(date, 'short')}
          </AppText>
        </Touchable>
        {isToday ? (
          <SyncBadge />
        ) : (
          <Button
            title={t('common.today')}
            label={t('log.returnToToday')}
            icon={Undo2}
            variant="tint"
            size="small"
            onPress={() => onSelectDate(today)}
          />
        )}
        <IconButton
          icon={Search}
          variant="plainMuted"
          label={t('log.search')}
          onPress={() => navigation.navigate('Search')}
          style={styles.search}
        />
      </View>
      {isPickingDate && (
        <DatePickerDialog
          title={t('log.goToDate')}
          value={date}
          onChange={onSelectDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.screen,
    paddingTop: 8,
    paddingBottom: 6,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -3,
  },
  title: { flexGrow: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  search: { marginRight: -10 },
});
