import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MicrophoneNotice } from '../../components/app/MicrophoneNotice';
import { CardRow } from '../../components/common/CardRow';
import { Screen } from '../../components/common/Screen';
import { VirtualList } from '../../components/common/VirtualList';
import { EntryRow } from '../../components/entries/EntryRow';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { selectToday } from '../../store/device/deviceSlice';
import { selectEntriesOnDate } from '../../store/entries/entrySelectors';
import { SPACING } from '../../theme/metrics';
import { Composer } from './Composer';
import { DaySummary } from './DaySummary';
import { DraftList } from './DraftList';
import { EmptyDay } from './EmptyDay';
import { LogHeader } from './LogHeader';
import { LogLinks } from './LogLinks';
import { TimerList } from './TimerList';
import { WeekStrip } from './WeekStrip';

export function LogScreen() {
  const today = useSelector(selectToday);

  // A chosen day lasts until midnight; then Log shows the new day.
  const [dateSelection, setDateSelection] = useState({
    date: today,
    selectedOn: today,
  });
  const date = dateSelection.selectedOn === today ? dateSelection.date : today;
  const selectDate = nextDate =>
    setDateSelection({ date: nextDate, selectedOn: today });

  const entries = useSelector(state => selectEntriesOnDate(state, date));

  return (
    <Screen
      header={<LogHeader date={date} onSelectDate={selectDate} />}
      footer={<Composer date={date} />}
    >
      <VirtualList
        data={entries}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === entries.length - 1}>
            <EntryRow entry={item} />
          </CardRow>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <WeekStrip date={date} onSelectDate={selectDate} />
            <SyncNotice />
            <MicrophoneNotice />
            {entries.length > 0 && <DaySummary date={date} />}
            <TimerList />
            <DraftList />
          </View>
        }
        ListEmptyComponent={<EmptyDay date={date} />}
        ListFooterComponent={LogLinks}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
