import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useMemo} from 'react';
import {useTheme} from '../../stylesheets/use-theme';
import {ErrorBoundary} from '../generic/ErrorBoundary';
import {Failure} from '../generic/Failure';
import {Screen} from '../generic/Screen';
import {FEATURES, screensOf} from './features';
import {TabBar} from './TabBar';
import {TABS} from './tabs';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// Each screen draws its own header, since a native one cannot have a wavy edge.
const NO_HEADER = {headerShown: false};

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

const renderFailure = (retry: () => void): ReactElement => (
  <Screen>
    <Failure onRetry={retry} />
  </Screen>
);

/** A screen that fails keeps its way back, and takes no other screen with it. */
const guardScreen = ({children}: {children: ReactElement}): ReactElement => (
  <ErrorBoundary renderFailure={renderFailure}>{children}</ErrorBoundary>
);

function stackScreens(kind: 'pages' | 'tasks'): ReactElement[] {
  return screensOf(kind).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      layout={guardScreen}
    />
  ));
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar}>
      {TABS.map(({name, home}) => (
        <Tab.Screen key={name} name={name}>
          {() => (
            <Stack.Navigator initialRouteName={home} screenOptions={NO_HEADER}>
              {stackScreens('pages')}
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function Navigation(): ReactElement {
  const {page} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [page],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{...NO_HEADER, animation: 'slide_from_bottom'}}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {stackScreens('tasks')}
      </Stack.Navigator>
      {FEATURES.map(
        ({Background}, index) => Background && <Background key={index} />,
      )}
    </NavigationContainer>
  );
}
