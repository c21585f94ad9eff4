import Archive from 'lucide-react-native/icons/archive';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Cloud from 'lucide-react-native/icons/cloud';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Chip, ChipRow } from '../../components/common/Chip';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { TapGuard } from '../../components/common/TapGuard';
import { settingsChanged } from '../../store/settings/settingsSlice';
import { MAX_COLUMN_WIDTH, SPACING } from '../../theme/metrics';
import { PageDots } from './PageDots';
import { PrivacyPicture } from './PrivacyPicture';
import { ProjectsPicture } from './ProjectsPicture';
import { usePager } from './usePager';
import { VoicePicture } from './VoicePicture';
import { WelcomePage } from './WelcomePage';

const PAGE_NAMES = ['voice', 'privacy', 'projects'];
const ICONS_BY_ROUTE = {
  Import: ClipboardPaste,
  Storage: Cloud,
  Backup: Archive,
};

/** The ways to start for someone who already has records. */
function ExistingDataChoices({ onChoose }) {
  const { t } = useTranslation();
  return (
    <View style={styles.choices}>
      <AppText variant="label" color="textSecondary" isCentered>
        {t('help.welcome.projects.alternatives')}
      </AppText>
      <ChipRow style={styles.chips}>
        {Object.entries(ICONS_BY_ROUTE).map(([routeName, icon]) => (
          <Chip
            key={routeName}
            icon={icon}
            title={t(`help.welcome.projects.routes.${routeName}`)}
            onPress={() => onChoose({ name: routeName })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const pageWidth = Math.min(width - left - right, MAX_COLUMN_WIDTH);
  const { pageIndex, showNextPage, scrollViewProps } = usePager(pageWidth);
  const isLastPage = pageIndex === PAGE_NAMES.length - 1;
  const getPageProps = name => ({
    name,
    width: pageWidth,
    isCurrent: name === PAGE_NAMES[pageIndex],
  });

  /** Replaces this screen with the tabs, under routes. */
  function finishWelcome(...routes) {
    dispatch(settingsChanged({ hasSeenWelcome: true }));
    navigation.reset({
      routes: [{ name: 'Tabs' }, ...routes],
    });
  }

  const addFirstProject = () =>
    finishWelcome({ name: 'ProjectEdit', params: { returnsAfterSave: true } });

  return (
    <Screen
      header={
        <View style={styles.header}>
          <AppText variant="heading">{t('common.appName')}</AppText>
          <Button
            title={t('help.welcome.skip')}
            variant="plain"
            size="link"
            onPress={() => finishWelcome()}
          />
        </View>
      }
      footer={
        <>
          <PageDots pageIndex={pageIndex} pageCount={PAGE_NAMES.length} />
          <TapGuard resetKey={isLastPage}>
            <Button
              title={t(
                isLastPage
                  ? 'help.welcome.projects.add'
                  : 'help.welcome.continue',
              )}
              onPress={isLastPage ? addFirstProject : showNextPage}
            />
          </TapGuard>
        </>
      }
    >
      <ScrollView {...scrollViewProps}>
        <WelcomePage {...getPageProps('voice')} picture={<VoicePicture />} />
        <WelcomePage {...getPageProps('privacy')} picture={<PrivacyPicture />}>
          <Notice message={t('help.welcome.privacy.warning')} />
        </WelcomePage>
        <WelcomePage
          {...getPageProps('projects')}
          picture={<ProjectsPicture onAdd={addFirstProject} />}
        >
          <ExistingDataChoices onChoose={finishWelcome} />
        </WelcomePage>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.screen + 4,
    paddingVertical: 6,
  },
  choices: { gap: 4, paddingTop: 4 },
  chips: { justifyContent: 'center' },
});
