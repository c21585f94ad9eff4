import { useSelector } from 'react-redux';
import { selectTriggerWord } from '../../store/triggerWords/triggerWordSelectors';
import { BuiltInDetail } from './BuiltInDetail';
import { TriggerWordEditor } from './TriggerWordEditor';

/**
 * target is `{ triggerWordId }` for an existing word, `{ sourceId }` for a copy
 * or `{}` for a new word. onOpen(target) shows another in its place.
 */
export function TriggerWordDetail({ target, onOpen, onBack, ...editorProps }) {
  const triggerWord = useSelector(state =>
    selectTriggerWord(state, target.triggerWordId),
  );
  return triggerWord?.builtIn ? (
    <BuiltInDetail builtIn={triggerWord} onBack={onBack} onOpen={onOpen} />
  ) : (
    <TriggerWordEditor
      key={target.triggerWordId ?? target.sourceId}
      {...target}
      {...editorProps}
      onBack={onBack}
    />
  );
}
