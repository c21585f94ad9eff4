import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import {
  formatMinutesAsHours,
  roundUpDuration,
} from '../../domain/entries/hours';
import { getDefaultWeekStart } from '../../domain/settings/locales';
import {
  selectLocale,
  selectWeekStartsOn,
} from '../../store/settings/settingsSlice';
import { ChoiceRow } from './ChoiceRow';
import { DailyGoalRow } from './DailyGoalRow';
import { useSetting } from './useSetting';

const ROUNDING_INCREMENTS_MIN = [6, 15];
const EXAMPLE_DURATION_MIN = 20;
const WEEK_START_DAYS = [6, 0, 1];

function RoundingRow() {
  const { t } = useTranslation();
  const [roundingMin] = useSetting('roundingMin');
  const formatIncrement = minutes =>
    t('log.hoursShort', { hours: formatMinutesAsHours(minutes) });
  return (
    <ChoiceRow
      name="roundingMin"
      icon={Clock}
      title={t('settings.rounding.title')}
      message={t('settings.rounding.message')}
      value={formatIncrement(roundingMin)}
      options={ROUNDING_INCREMENTS_MIN.map(minutes => ({
        value: minutes,
        label: formatIncrement(minutes),
        description: t('settings.rounding.description', {
          minutes,
          exampleMinutes: EXAMPLE_DURATION_MIN,
          exampleHours: formatMinutesAsHours(
            roundUpDuration(EXAMPLE_DURATION_MIN, minutes),
          ),
        }),
      }))}
    />
  );
}

function WeekStartRow() {
  const { t } = useTranslation();
  const weekStartsOn = useSelector(selectWeekStartsOn);
  const locale = useSelector(selectLocale);
  const getDayName = day => t(`settings.weekStart.days.${day}`);
  return (
    <ChoiceRow
      name="weekStartsOn"
      icon={CalendarDays}
      title={t('settings.weekStart.title')}
      value={getDayName(weekStartsOn)}
      options={[
        {
          value: null,
          label: t('settings.automatic'),
          description: t('settings.weekStart.automatic', {
            day: getDayName(getDefaultWeekStart(locale)),
          }),
        },
        ...WEEK_START_DAYS.map(day => ({ value: day, label: getDayName(day) })),
      ]}
    />
  );
}

export function TimeSection() {
  const { t } = useTranslation();
  const [defaultBillable, setDefaultBillable] = useSetting('defaultBillable');
  return (
    <Section title={t('settings.sections.time')}>
      <RowGroup>
        <RoundingRow />
        <SwitchRow
          icon={CircleDollarSign}
          title={t('settings.defaultBillable')}
          isOn={defaultBillable}
          onChange={setDefaultBillable}
        />
        <DailyGoalRow />
        <WeekStartRow />
      </RowGroup>
    </Section>
  );
}
