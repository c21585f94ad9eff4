import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useProviderName } from '../../components/sync/useProviderName';
import { selectIsSyncOn } from '../../store/sync/syncSelectors';
import { CloudConfirmation } from './CloudConfirmation';
import { TypedConfirmation } from './TypedConfirmation';
import { useDeletion } from './useDeletion';

/**
 * The second confirmation is a page, not a dialog, because both of its answers
 * delete data: dismissing a dialog must not count as one. With
 * route.params.keepsCloudFile the user has already chosen this device only.
 */
export function DeleteDataScreen({ route }) {
  const isSyncOn = useSelector(selectIsSyncOn);
  const asksAboutCloud = isSyncOn && !route.params?.keepsCloudFile;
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
      asksAboutCloud={asksAboutCloud}
      deletion={deletion}
      onConfirm={() =>
        asksAboutCloud
          ? setAskedProviderName(providerName)
          : deleteData('device')
      }
    />
  );
}
