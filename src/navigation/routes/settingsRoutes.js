import { DeleteDataScreen } from '../../screens/DeleteData/DeleteDataScreen';
import { HelpScreen } from '../../screens/Help/HelpScreen';
import { LicensesScreen } from '../../screens/Settings/LicensesScreen';
import { PrivacyScreen } from '../../screens/Settings/PrivacyScreen';
import { TriggerWordEditScreen } from '../../screens/TriggerWords/TriggerWordEditScreen';
import { TriggerWordsScreen } from '../../screens/TriggerWords/TriggerWordsScreen';
import { WelcomeScreen } from '../../screens/Welcome/WelcomeScreen';

export const SETTINGS_ROUTES = {
  Welcome: WelcomeScreen,
  TriggerWords: TriggerWordsScreen,
  TriggerWordEdit: TriggerWordEditScreen,
  Help: HelpScreen,
  Privacy: PrivacyScreen,
  Licenses: LicensesScreen,
  DeleteData: DeleteDataScreen,
};
