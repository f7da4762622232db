export const signInRoutes = {
  screens: {
    SignIn: { path: 'sign-in', screen: () => require('../screens/auth/SignInScreen').default },
  },
};

export const setupRoutes = {
  screens: {
    ProfileSetup: {
      path: 'welcome',
      screen: () => require('../screens/auth/ProfileSetupScreen').default,
    },
  },
};
