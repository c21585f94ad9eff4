import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

/** The icon and tone of each result of selectSyncStatus. */
export const STATUS_APPEARANCE = {
  device: { icon: Lock, tone: 'neutral' },
  syncing: { icon: RefreshCw, tone: 'primary' },
  pending: { icon: CloudUpload, tone: 'warning' },
  synced: { icon: CloudCheck, tone: 'success' },
  problem: { icon: CloudAlert, tone: 'danger' },
};
