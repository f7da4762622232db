import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from '../context/ThemeContext';
import ScreenLayout from './ScreenLayout';
import TabBar from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };
const TITLE = { formatter: () => 'Katori' };

const renderLayout = ({ children }) => <ScreenLayout>{children}</ScreenLayout>;

const screensOf = (Navigator, routes) =>
  Object.entries(routes).map(([name, { screen }]) => (
    <Navigator.Screen key={name} name={name} getComponent={screen} layout={renderLayout} />
  ));

const pathsOf = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

const linkingOf = ({ tabs, screens }) => ({
  prefixes: ['katori://'],
  config: tabs
    ? {
        initialRouteName: 'Tabs',
        screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
      }
    : { screens: pathsOf(screens) },
});

/**
 * Navigates one set of `routes`: optional `tabs`, and `screens` that stack over them. Each route is
 * `{ path, screen: () => Component }`, so that its code first runs on the first visit.
 */
export default function Flow({ routes, initialState, children }) {
  const { tabs, screens } = routes;
  const { colors, isDark } = useTheme();
  const linking = useMemo(() => linkingOf(routes), [routes]);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.pageTop },
  };

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={TITLE}
    >
      <Stack.Navigator screenOptions={NO_HEADER}>
        {tabs && (
          <Stack.Screen name="Tabs">
            {() => (
              <Tab.Navigator
                screenOptions={NO_HEADER}
                tabBar={(bar) => <TabBar tabs={tabs} {...bar} />}
              >
                {screensOf(Tab, tabs)}
              </Tab.Navigator>
            )}
          </Stack.Screen>
        )}
        {screensOf(Stack, screens)}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
