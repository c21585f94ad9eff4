import { ImportScreen } from '../../screens/Import/ImportScreen';

export const IMPORT_ROUTES = { Import: ImportScreen };
