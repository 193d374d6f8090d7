import type {ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Gate} from './components';
import {ErrorBoundary} from './components/generic/ErrorBoundary';
import {Failure} from './components/generic/Failure';
import {ToastProvider} from './components/generic/Toast';
import type {Adapters} from './services/ports';
import {StoreProvider} from './store/StoreProvider';
import {darkTheme, lightTheme} from './stylesheets/themes';
import {ThemeContext} from './stylesheets/use-theme';
import {i18n} from './translation';

export function App({adapters}: {adapters: Adapters}): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const theme = isDark ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView
        style={[styles.app, {backgroundColor: theme.page}]}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <I18nextProvider i18n={i18n}>
            <StoreProvider adapters={adapters}>
              <ToastProvider>
                <ErrorBoundary
                  renderFailure={retry => <Failure onRetry={retry} />}>
                  <Gate />
                </ErrorBoundary>
              </ToastProvider>
            </StoreProvider>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({app: {flex: 1}});
