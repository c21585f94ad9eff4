import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectBlockingProblem,
  selectHasSignedOutNotice,
} from '../../store/sync/syncSelectors';
import { signedOutNoticeDismissed } from '../../store/sync/syncSlice';
import { Notice } from '../common/Notice';
import { useProviderName } from './useProviderName';

/** Renders nothing unless sync has stopped and the user should know. */
export function SyncNotice({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const provider = useProviderName();
  const isSignedOut = useSelector(selectHasSignedOutNotice);
  const blockingProblem = useSelector(selectBlockingProblem);
  const problem = isSignedOut ? 'signedOut' : blockingProblem;
  if (!problem) {
    return null;
  }

  const actions = isSignedOut
    ? [
        {
          title: t('sync.notice.turnOn'),
          onPress: () => navigation.navigate('Storage', { offersSignIn: true }),
        },
        {
          title: t('sync.notice.dismiss'),
          onPress: () => dispatch(signedOutNoticeDismissed()),
        },
      ]
    : [
        {
          title: t('sync.notice.review'),
          onPress: () => navigation.navigate('Storage'),
        },
      ];

  return (
    <Notice
      icon={isSignedOut ? CloudOff : CloudAlert}
      tone={isSignedOut ? 'warning' : 'danger'}
      title={t(`sync.problems.${problem}.title`, { provider })}
      message={t(`sync.problems.${problem}.message`, { provider })}
      actions={actions}
      style={style}
    />
  );
}
