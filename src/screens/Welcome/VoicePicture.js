import upperFirst from 'lodash-es/upperFirst';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HighlightedText } from '../../components/entries/HighlightedText';
import { useExample } from '../../components/examples/useExample';
import { useTheme } from '../../context/ThemeContext';
import { formatMinutesAsHours } from '../../domain/entries/hours';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';
import { FloatingCard, PictureText } from './Illustration';
import { ProjectCard } from './ProjectCard';

const LEFT_BAR_HEIGHTS = [6, 12, 22, 14, 34, 20, 44, 28, 16];
const RIGHT_BAR_HEIGHTS = [24, 42, 18, 32, 38, 14, 24, 10, 6];

function Waveform({ barHeights }) {
  const styles = useStyles(createStyles);
  return barHeights.map((height, index) => (
    <View key={index} style={[styles.bar, { height }]} />
  ));
}

/** A dictation above the entry that the parser makes of it. */
export function VoicePicture() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { text, spans, drafts } = useExample('spokenEntry', 'say');
  const [{ projectId, narrative, durationMin }] = drafts;

  return (
    <>
      <FloatingCard style={styles.speech}>
        <HighlightedText
          text={text}
          spans={spans}
          maxFontSizeMultiplier={1}
          style={styles.sentence}
        />
      </FloatingCard>
      <View style={styles.recording}>
        <Waveform barHeights={LEFT_BAR_HEIGHTS} />
        <View style={styles.mic}>
          <Mic size={32} color={colors.onPrimary} />
        </View>
        <Waveform barHeights={RIGHT_BAR_HEIGHTS} />
      </View>
      <ProjectCard
        projectId={projectId}
        subtitle={upperFirst(narrative)}
        style={styles.entry}
      >
        <View style={styles.hours}>
          <PictureText variant="subheading">
            {formatMinutesAsHours(durationMin)}
          </PictureText>
          <PictureText variant="tiny" color="primary">
            {t('common.billable')}
          </PictureText>
        </View>
      </ProjectCard>
    </>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    speech: { width: 268, transform: [{ rotate: '-2deg' }] },
    sentence: { flex: 1, lineHeight: 24 },
    recording: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      marginTop: 26,
      marginBottom: 30,
    },
    bar: { width: 4, borderRadius: 2, backgroundColor: colors.chartBillable },
    mic: {
      width: 76,
      height: 76,
      marginHorizontal: 10,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
      boxShadow: shadows.glow,
    },
    entry: { width: 292 },
    hours: { alignItems: 'flex-end' },
  });
