import clamp from 'lodash-es/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SPACING } from '../../theme/metrics';
import { Illustration } from './Illustration';

// The window height that the header, the text and the footer need.
const RESERVED_HEIGHT = 440;
const MIN_PICTURE_HEIGHT = 170;
const MAX_PICTURE_HEIGHT = 420;

/** name is a key of `help.welcome`; children follow the page's text. */
export function WelcomePage({ name, picture, width, isCurrent, children }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const pictureHeight = clamp(
    height - RESERVED_HEIGHT * fontScale,
    MIN_PICTURE_HEIGHT,
    MAX_PICTURE_HEIGHT,
  );

  return (
    <View aria-hidden={!isCurrent} style={[styles.page, { width }]}>
      <ScrollContent contentStyle={styles.content}>
        <Illustration width={width - 2 * SPACING.screen} height={pictureHeight}>
          {picture}
        </Illustration>
        <View style={styles.texts}>
          <AppText role="heading" variant="title" isCentered>
            {t(`help.welcome.${name}.title`)}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t(`help.welcome.${name}.message`)}
          </AppText>
        </View>
        {children}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexShrink: 1 },
  content: { gap: 14, paddingBottom: 4 },
  texts: {
    alignSelf: 'center',
    maxWidth: 440,
    gap: 6,
    paddingHorizontal: 8,
    paddingTop: 8,
  },
});
