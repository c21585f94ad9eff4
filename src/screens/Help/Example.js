import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { HighlightedText } from '../../components/entries/HighlightedText';
import { ExampleResult } from '../../components/examples/ExampleResult';
import { useExample } from '../../components/examples/useExample';
import { DraftBadges } from './DraftBadges';

function DraftResult({ draft }) {
  const hasFields = draft.spans.some(span => span.type !== 'trigger');
  return (
    <ExampleResult>
      {hasFields && <DraftBadges draft={draft} />}
      {draft.narrative !== '' && (
        <AppText variant="caption" color="textSecondary">
          {draft.narrative}
        </AppText>
      )}
    </ExampleResult>
  );
}

/** A whole entry in large type, above a summary of mode. */
export function LeadExample({ name, mode }) {
  const { t } = useTranslation();
  const { text, spans, drafts } = useExample(name, mode);
  return (
    <Card style={styles.lead}>
      <AppText color="textSecondary">{t(`help.summaries.${mode}`)}</AppText>
      <HighlightedText variant="transcript" text={text} spans={spans} />
      <DraftResult draft={drafts[0]} />
    </Card>
  );
}

/** A phrase that sets one field is shown beside its result, and a sentence above it. */
export function ExampleRow({ name, mode }) {
  const { text, spans, drafts } = useExample(name, mode);
  const isPhrase = spans.length === 1 && drafts[0].narrative === '';
  return (
    <View accessible style={[styles.row, isPhrase && styles.phraseRow]}>
      <HighlightedText text={text} spans={spans} style={styles.text} />
      {isPhrase ? (
        <DraftBadges draft={drafts[0]} />
      ) : (
        drafts.map(draft => (
          <DraftResult key={draft.sourceRange.start} draft={draft} />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lead: { gap: 12 },
  row: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  phraseRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1, lineHeight: 24 },
});
