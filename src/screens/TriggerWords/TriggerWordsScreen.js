import isEqual from 'lodash-es/isEqual';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TwoPanes } from '../../components/common/TwoPanes';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useLayout } from '../../hooks/useLayout';
import { AddWordCard } from './AddWordCard';
import { TriggerWordDetail } from './TriggerWordDetail';
import { TriggerWordList } from './TriggerWordList';
import { useDeleteTriggerWord } from './useDeleteTriggerWord';

export function TriggerWordsScreen({ navigation }) {
  const { hasTwoPanes } = useLayout();
  const confirmDiscard = useConfirmDiscard();
  const deleteWithUndo = useDeleteTriggerWord();
  const [paneTarget, setPaneTarget] = useState(null);
  const [isPaneDirty, setIsPaneDirty] = useState(false);
  // A rotation to a narrow window must not unmount an editor with unsaved changes.
  const showsPane = hasTwoPanes || isPaneDirty;

  async function showInPane(target) {
    if (
      !isEqual(target, paneTarget) &&
      (!isPaneDirty || (await confirmDiscard()))
    ) {
      setPaneTarget(target);
    }
  }

  function handleDelete(triggerWord) {
    deleteWithUndo(triggerWord);
    if (paneTarget?.triggerWordId === triggerWord.id) {
      setPaneTarget(null);
    }
  }

  const list = (
    <TriggerWordList
      selectedId={showsPane ? paneTarget?.triggerWordId : undefined}
      onOpen={target =>
        showsPane
          ? showInPane(target)
          : navigation.navigate('TriggerWordEdit', target)
      }
      onDelete={handleDelete}
      onBack={navigation.goBack}
    />
  );
  if (!showsPane) {
    return <Screen>{list}</Screen>;
  }

  const pane = paneTarget ? (
    <TriggerWordDetail
      target={paneTarget}
      onOpen={showInPane}
      onBack={() => showInPane(null)}
      onDone={() => setPaneTarget(null)}
      onDirtyChange={setIsPaneDirty}
    />
  ) : (
    <ScrollContent contentStyle={styles.intro}>
      <AddWordCard kind="intro" onAdd={() => showInPane({})} />
    </ScrollContent>
  );
  return (
    <Screen isFullWidth>
      <TwoPanes primary={list} secondary={pane} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: 'center' },
});
