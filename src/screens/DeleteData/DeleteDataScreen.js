import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useProviderName } from '../../components/sync/useProviderName';
import { selectIsSyncOn } from '../../store/sync/syncSelectors';
import { CloudConfirmation } from './CloudConfirmation';
import { TypedConfirmation } from './TypedConfirmation';
import { useDeletion } from './useDeletion';

/**
 * The second confirmation is a page, not a dialog, because both of its answers
 * delete data: dismissing a dialog must not count as one.
 */
export function DeleteDataScreen() {
  const isSyncOn = useSelector(selectIsSyncOn);
  const providerName = useProviderName();
  const { deletion, deleteData } = useDeletion();
  // Held here because deleting turns sync off and forgets the provider.
  const [askedProviderName, setAskedProviderName] = useState(null);

  if (askedProviderName) {
    return (
      <CloudConfirmation
        provider={askedProviderName}
        deletion={deletion}
        onConfirm={deleteData}
      />
    );
  }
  return (
    <TypedConfirmation
      deletion={deletion}
      onConfirm={() =>
        isSyncOn ? setAskedProviderName(providerName) : deleteData('device')
      }
    />
  );
}
