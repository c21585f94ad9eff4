import { WelcomeScreen } from '../../screens/Welcome/WelcomeScreen';

export const SETTINGS_ROUTES = { Welcome: WelcomeScreen };
