import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {SafeAreaProvider, type Metrics} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DialogProvider} from './components/dialogs/DialogProvider';
import {FailureProvider} from './components/dialogs/FailureProvider';
import {useStartup} from './components/hooks/useStartup';
import {RuntimeContext} from './context/RuntimeContext';
import {ThemeProvider} from './context/ThemeContext';
import {RootNavigator} from './navigation/RootNavigator';
import type {AppRuntime} from './runtime';
import {DatabaseRecoveryScreen} from './screens/DatabaseRecoveryScreen';
import {LaunchScreen} from './screens/LaunchScreen';
import {RenderRecoveryScreen} from './screens/RenderRecoveryScreen';

interface AppProps {
  runtime: AppRuntime;
  initialMetrics: Metrics | null;
}

export function App({runtime, initialMetrics}: AppProps) {
  // Startup runs above SafeAreaProvider, which renders no children when iOS
  // relaunches the app in the background without a window.
  const startup = useStartup(runtime);

  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <ThemeProvider>
            {/* The header is dark in both themes. */}
            <StatusBar barStyle="light-content" />
            <ErrorBoundary FallbackComponent={RenderRecoveryScreen}>
              <FailureProvider>
                <DialogProvider>
                  {startup.status === 'pending' && <LaunchScreen />}
                  {startup.status === 'ready' && <RootNavigator />}
                  {startup.status === 'failed' && (
                    <DatabaseRecoveryScreen
                      error={startup.error}
                      onRetry={startup.retry}
                    />
                  )}
                </DialogProvider>
              </FailureProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </Provider>
    </RuntimeContext>
  );
}
