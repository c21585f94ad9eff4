import { ClientDetailScreen } from '../screens/Clients/ClientDetailScreen';
import { ClientEditScreen } from '../screens/Clients/ClientEditScreen';
import { CalculationScreen } from '../screens/Deadlines/CalculationScreen';
import { SavedCalculationsScreen } from '../screens/Deadlines/SavedCalculationsScreen';
import { DeleteDataScreen } from '../screens/DeleteData/DeleteDataScreen';
import { HelpScreen } from '../screens/Help/HelpScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { ProjectDetailScreen } from '../screens/Projects/ProjectDetailScreen';
import { ProjectEditScreen } from '../screens/Projects/ProjectEditScreen';
import { ReportGroupScreen } from '../screens/Reports/ReportGroupScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { LicensesScreen } from '../screens/Settings/LicensesScreen';
import { PrivacyScreen } from '../screens/Settings/PrivacyScreen';
import { BackupScreen } from '../screens/Sync/BackupScreen';
import { StorageScreen } from '../screens/Sync/StorageScreen';
import { TriggerWordEditScreen } from '../screens/TriggerWords/TriggerWordEditScreen';
import { TriggerWordsScreen } from '../screens/TriggerWords/TriggerWordsScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { TabNavigator } from './TabNavigator';

/** The screens of the root stack, by route name. */
export const ROUTES = {
  Tabs: TabNavigator,
  ProjectDetail: ProjectDetailScreen,
  ProjectEdit: ProjectEditScreen,
  ClientDetail: ClientDetailScreen,
  ClientEdit: ClientEditScreen,
  SavedCalculations: SavedCalculationsScreen,
  Calculation: CalculationScreen,
  ReportGroup: ReportGroupScreen,
  Search: SearchScreen,
  Import: ImportScreen,
  Storage: StorageScreen,
  Backup: BackupScreen,
  Welcome: WelcomeScreen,
  TriggerWords: TriggerWordsScreen,
  TriggerWordEdit: TriggerWordEditScreen,
  Help: HelpScreen,
  Privacy: PrivacyScreen,
  Licenses: LicensesScreen,
  DeleteData: DeleteDataScreen,
};
