import { BackupScreen } from '../../screens/Sync/BackupScreen';
import { StorageScreen } from '../../screens/Sync/StorageScreen';

export const SYNC_ROUTES = { Storage: StorageScreen, Backup: BackupScreen };
