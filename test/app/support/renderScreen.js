import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderWithFakes } from './renderWithFakes';

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

/** Renders `component` on top of the routes 'Root' and 'Previous', and returns the navigation ref. */
export async function renderScreen(component, { params, apis }) {
  const navigation = createNavigationContainerRef();
  const routes = [{ name: 'Root' }, { name: 'Previous' }, { name: 'Current', params }];
  await renderWithFakes(
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Root" component={BlankScreen} />
        <Stack.Screen name="Previous" component={BlankScreen} />
        <Stack.Screen name="Current" component={component} />
      </Stack.Navigator>
    </NavigationContainer>,
    { apis: { photos: { urlOf: (path) => path }, ...apis } },
  );
  return navigation;
}
