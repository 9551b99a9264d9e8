import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeferredValue } from 'react';
import { useTheme } from '../design-system/theme';
import { MODALS, PUSHED, TABS } from './routes';
import { Coverable, OPTIONS } from './presentation';
import { ScreenData } from './ScreenData';
import { TabBar } from './TabBar';
import { useWarmUp } from './useWarmUp';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
const KEEP_TITLE = { enabled: false };

const screenLayout = ({ children }) => (
  <ScreenData>
    <Coverable>{children}</Coverable>
  </ScreenData>
);

const screensOf = (routes, options) =>
  Object.entries(routes).map(([name, load]) => (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={load}
      options={options}
    />
  ));

function TabStack({ route }) {
  return (
    <Stack.Navigator screenOptions={NO_HEADER} screenLayout={screenLayout}>
      <Stack.Screen
        name={`${route.name}Home`}
        getComponent={TABS[route.name].load}
      />
      {screensOf(PUSHED, OPTIONS.pushed)}
    </Stack.Navigator>
  );
}

const renderTabBar = props => <TabBar {...props} />;

function Tabs() {
  const drawnAhead = useWarmUp();
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar}>
      {Object.keys(TABS).map(name => (
        <Tab.Screen
          key={name}
          name={name}
          component={TabStack}
          options={{ lazy: !drawnAhead.includes(name) }}
        />
      ))}
    </Tab.Navigator>
  );
}

export function Navigation() {
  // This shows only between screens, so it can follow a new theme last.
  const { isDark, background } = useDeferredValue(useTheme());
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={KEEP_TITLE}>
      <Stack.Navigator screenOptions={NO_HEADER} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screensOf(MODALS, OPTIONS.modal)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
