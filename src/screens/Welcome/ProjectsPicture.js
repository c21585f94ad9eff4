import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/common/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { FloatingCard, PictureText } from './Illustration';
import { ProjectCard } from './ProjectCard';

/** Two example projects, and between them the one that the user will add. That one looks like a button, so it is one. */
export function ProjectsPicture({ onAdd }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <>
      <ProjectCard projectId="lease" style={styles.above} />
      <Touchable tabIndex={-1} onPress={onAdd} style={styles.target}>
        <FloatingCard style={styles.newProject}>
          <View style={styles.plus}>
            <Plus size={24} color={colors.primary} />
          </View>
          <PictureText variant="subheading" color="onPrimary">
            {t('help.welcome.projects.yours')}
          </PictureText>
        </FloatingCard>
      </Touchable>
      <ProjectCard projectId="financing" style={styles.below} />
    </>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    above: {
      width: 244,
      transform: [{ translateX: -14 }, { rotate: '-4deg' }],
    },
    below: { width: 244, transform: [{ translateX: 14 }, { rotate: '3deg' }] },
    target: { marginVertical: 20 },
    newProject: {
      width: 288,
      gap: 12,
      paddingVertical: 16,
      borderColor: colors.primary,
      backgroundColor: colors.primary,
      boxShadow: shadows.glow,
    },
    plus: {
      width: 46,
      height: 46,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 15,
      backgroundColor: colors.onPrimary,
    },
  });
