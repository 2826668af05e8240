import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import FeedbackHost from '@/components/modals/FeedbackHost';
import AppNavigator from '@/components/navigation/AppNavigator';
import { queryClient } from '@/services/cache';
import { prepareAppearance } from '@/services/device/appearance';
import { startCrashReports } from '@/services/device/crash-reports';
import { KeyboardFrame } from '@/services/device/keyboard';
import { colors } from '@/styles/theme';

export { default as ErrorBoundary } from '@/components/navigation/CrashScreen';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.brand },
};

prepareAppearance();
startCrashReports();

export default function AppFrame() {
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={THEME}>
        <StatusBar style="light" />
        <KeyboardFrame>
          <AppNavigator />
          <FeedbackHost />
        </KeyboardFrame>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
