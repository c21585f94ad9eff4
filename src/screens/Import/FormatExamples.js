import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { IMPORT_LIMITS } from '../../domain/importing/importLimits';
import { useCountText } from '../../hooks/useCountText';
import { useStyles } from '../../hooks/useStyles';
import { RADII, SPACING } from '../../theme/metrics';

const FORMATS = ['table', 'typed'];

function Example({ title, text }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.example}>
      <AppText variant="captionBold">{title}</AppText>
      <AppText selectable variant="caption" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

export function FormatExamples() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const getCountText = useCountText();
  const [format, setFormat] = useState(FORMATS[0]);
  const { description, examples, note } = t(`importing.formats.${format}`, {
    returnObjects: true,
  });

  return (
    <Section
      title={t('importing.formats.title')}
      footnote={getCountText(
        'importing.formats.limit',
        IMPORT_LIMITS.lineCount,
      )}
    >
      <Card style={styles.card}>
        <SegmentedControl
          label={t('importing.formats.title')}
          options={FORMATS.map(value => ({
            value,
            label: t(`importing.formats.${value}.name`),
          }))}
          value={format}
          onChange={setFormat}
        />
        <AppText>{description}</AppText>
        <View style={styles.examples}>
          {examples.map(example => (
            <Example key={example.title} {...example} />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      </Card>
    </Section>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { gap: SPACING.gap },
    examples: {
      gap: SPACING.gap,
      padding: SPACING.gap,
      borderRadius: RADII.field,
      backgroundColor: colors.inset,
    },
    example: { gap: 2 },
  });
