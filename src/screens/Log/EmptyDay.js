import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { HighlightedText } from '../../components/entries/HighlightedText';
import { useStyles } from '../../hooks/useStyles';
import {
  selectIsMicrophoneDisabled,
  selectToday,
} from '../../store/device/deviceSlice';
import { selectOpenProjectsByRecency } from '../../store/projects/selectRecentProjects';
import { RADII } from '../../theme/metrics';

function findSpan(text, type, phrase) {
  const start = text.indexOf(phrase);
  return { type, start, end: start + phrase.length };
}

/** An example that names the user's latest project, so that trying it works. */
function DictationExample() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const projectName = useSelector(
    state => selectOpenProjectsByRecency(state)[0]?.name,
  );
  const duration = t('log.example.duration');
  const project = projectName ?? t('log.example.project');
  const text = t(
    projectName ? 'log.example.ownSentence' : 'log.example.sentence',
    { duration, project },
  );

  return (
    <View style={styles.example}>
      <AppText variant="label" color="textSecondary">
        {t('log.example.title')}
      </AppText>
      <HighlightedText
        text={text}
        spans={[
          findSpan(text, 'duration', duration),
          findSpan(text, 'project', project),
        ]}
        style={styles.sentence}
      />
    </View>
  );
}

export function EmptyDay({ date }) {
  const { t } = useTranslation();
  const isToday = useSelector(selectToday) === date;
  const canDictate = !useSelector(selectIsMicrophoneDisabled);
  return (
    <Card>
      <EmptyState
        icon={AudioLines}
        title={t(isToday ? 'log.empty.today' : 'log.empty.otherDay')}
        message={t(canDictate ? 'log.empty.dictate' : 'log.empty.type')}
      >
        {canDictate && <DictationExample />}
      </EmptyState>
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    example: {
      gap: 4,
      padding: 14,
      borderRadius: RADII.field,
      backgroundColor: colors.inset,
    },
    sentence: { lineHeight: 25 },
  });
