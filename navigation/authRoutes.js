import ProfileSetupScreen from '../screens/auth/ProfileSetupScreen';
import SignInScreen from '../screens/auth/SignInScreen';

export const signInRoutes = {
  screens: { SignIn: { path: 'sign-in', screen: () => SignInScreen } },
};

export const setupRoutes = {
  screens: { ProfileSetup: { path: 'welcome', screen: () => ProfileSetupScreen } },
};
