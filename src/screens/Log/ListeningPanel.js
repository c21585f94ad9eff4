import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Dot } from '../../components/common/Dot';
import { TapGuard } from '../../components/common/TapGuard';
import { useDictation } from '../../context/DictationContext';
import { useStyles } from '../../hooks/useStyles';
import { COLUMN_STYLE, MIN_TARGET_SIZE, RADII } from '../../theme/metrics';
import { LevelMeter } from './LevelMeter';
import { LiveTranscript } from './LiveTranscript';
import { MicButton } from './MicButton';

function SessionClock() {
  const [elapsedSeconds, addSecond] = useReducer(seconds => seconds + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(addSecond, 1000);
    return () => clearInterval(intervalId);
  }, []);
  return (
    <AppText variant="captionBold" color="textSecondary" isTabular>
      {`${Math.floor(elapsedSeconds / 60)}:${String(elapsedSeconds % 60).padStart(2, '0')}`}
    </AppText>
  );
}

function ActivePanel({ session, stop, cancel }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { status } = session;
  const isHandsFree = status === 'handsFree';

  // Back finishes the dictation, because cancelling would lose its words.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        stop();
        return true;
      },
    );
    return () => subscription.remove();
  }, [stop]);

  return (
    <View style={styles.scrim}>
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <View style={styles.statusRow}>
          <Dot color="danger" />
          <AppText
            role="heading"
            variant="label"
            color="textSecondary"
            style={styles.fill}
          >
            {t('log.dictation.listening')}
          </AppText>
          <SessionClock />
        </View>
        <LiveTranscript />
        <View>
          <View style={styles.controls}>
            <View style={styles.fill}>
              <LevelMeter />
              <AppText variant="caption" color="textSecondary">
                {t(`log.dictation.hints.${status}`)}
              </AppText>
            </View>
            <TapGuard resetKey={status} style={styles.halo}>
              <MicButton
                icon={isHandsFree ? Check : Mic}
                label={t('log.dictation.finish')}
                onPress={stop}
              />
            </TapGuard>
          </View>
          <View style={styles.cancelRow}>
            {isHandsFree && (
              <Button
                title={t('common.cancel')}
                variant="plainDanger"
                size="link"
                onPress={cancel}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

/** Covers the app while a dictation runs. */
export function ListeningPanel() {
  const dictation = useDictation();
  return dictation.session && <ActivePanel {...dictation} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      justifyContent: 'flex-end',
      backgroundColor: colors.scrim,
    },
    panel: {
      ...COLUMN_STYLE,
      gap: 16,
      paddingTop: 22,
      paddingHorizontal: 20,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    statusRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    fill: { flex: 1 },
    controls: { flexDirection: 'row', alignItems: 'center', gap: 24 },
    halo: {
      marginRight: -13,
      padding: 9,
      borderRadius: RADII.pill,
      backgroundColor: colors.primaryTint,
    },
    // As tall as the tab bar, which puts the button exactly over the mic.
    cancelRow: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      minHeight: MIN_TARGET_SIZE + 16,
    },
  });
