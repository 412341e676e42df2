import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { NativeViewsContext, ServicesContext } from './src/context/ServicesContext';
import { i18n } from './src/i18n';
import { SessionGate } from './src/navigation/SessionGate';
import type { Services } from './src/services/createServices';
import { ThemeProvider } from './src/theme/ThemeContext';
import type { NativeViews } from './src/types/nativeViews';

export function App({ services, views }: { services: Services; views: NativeViews }): ReactNode {
  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <ServicesContext value={services}>
            <NativeViewsContext value={views}>
              <StatusBar barStyle="light-content" />
              <CrashBoundary>
                <SessionGate />
              </CrashBoundary>
            </NativeViewsContext>
          </ServicesContext>
        </ThemeProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
