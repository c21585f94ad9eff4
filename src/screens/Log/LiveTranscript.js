import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import Layers from 'lucide-react-native/icons/layers';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { BadgeRow } from '../../components/common/BadgeRow';
import {
  BillableBadge,
  DurationBadge,
} from '../../components/entries/FieldBadges';
import { HighlightedText } from '../../components/entries/HighlightedText';
import { useFormatter } from '../../hooks/useFormatter';
import { useProjectWithClient } from '../../hooks/useProjectWithClient';
import { useTranscriberEvent } from '../../hooks/useTranscriberEvent';
import { selectToday } from '../../store/device/deviceSlice';
import { selectEntryParser } from '../../store/drafts/entryParserSelectors';

/** The fields recognized in the entry that the user is speaking now. */
function RecognizedFields({ draft, entryNumber, today }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { project, client } = useProjectWithClient(draft.projectId);
  return (
    <>
      {entryNumber > 1 && (
        <Badge
          icon={Layers}
          title={t('log.dictation.entryNumber', { entryNumber })}
        />
      )}
      {draft.startsTimer && (
        <Badge icon={Timer} tone="primary" title={t('log.tags.timer')} />
      )}
      {draft.durationMin !== null && (
        <DurationBadge durationMin={draft.durationMin} />
      )}
      {project && (
        <Badge
          icon={Briefcase}
          tone="project"
          title={`${project.name} · ${client?.name}`}
        />
      )}
      {draft.date !== today && (
        <Badge icon={Calendar} tone="warning" title={formatDay(draft.date)} />
      )}
      {draft.isBillableExplicit && (
        <BillableBadge isBillable={draft.billable} />
      )}
    </>
  );
}

export function LiveTranscript() {
  const { t } = useTranslation();
  const parser = useSelector(selectEntryParser);
  const today = useSelector(selectToday);
  const scrollViewRef = useRef(null);
  const [text, setText] = useState('');
  useTranscriberEvent('partial', setText);
  const drafts = useMemo(
    () => (text === '' ? [] : parser.parseTranscript(text, { today })),
    [parser, text, today],
  );

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={() =>
          scrollViewRef.current.scrollToEnd({ animated: false })
        }
        style={styles.transcript}
      >
        {text === '' ? (
          <AppText variant="transcript" color="textSecondary">
            {t('log.dictation.prompt')}
          </AppText>
        ) : (
          <HighlightedText
            variant="transcript"
            text={text}
            spans={drafts.flatMap(draft => draft.spans)}
          />
        )}
      </ScrollView>
      <View style={styles.fields}>
        {drafts.length > 0 && (
          <BadgeRow>
            <RecognizedFields
              draft={drafts.at(-1)}
              entryNumber={drafts.length}
              today={today}
            />
          </BadgeRow>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { flexGrow: 0, minHeight: 102, maxHeight: 204 },
  fields: { minHeight: 24 },
});
