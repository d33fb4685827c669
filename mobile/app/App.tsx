import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '@/components/CrashGuard';
import { Toaster } from '@/components/Toaster';
import { colors, fonts, widths } from '@/constants/theme';
import { PreferencesProvider } from '@/context/PreferencesContext';
import { type ServicesProps, ServicesProvider } from '@/context/ServicesContext';
import { SessionProvider } from '@/context/SessionContext';
import { Navigator, type NavigatorProps } from './Navigator';

void preventAutoHideAsync();

const FONT_FILES = {
  ...Feather.font,
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
};

/** The whole app. An entry point hands it the API and the device. */
export function App({ createApi, device, basePath }: ServicesProps & NavigatorProps) {
  const [loaded, failed] = useFonts(FONT_FILES);
  if (!loaded && !failed) return null;
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <View role="main" style={styles.column}>
          <CrashGuard>
            <ServicesProvider createApi={createApi} device={device}>
              <PreferencesProvider>
                <SessionProvider>
                  <Navigator basePath={basePath} />
                </SessionProvider>
              </PreferencesProvider>
            </ServicesProvider>
          </CrashGuard>
          <Toaster />
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.surface },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: widths.app,
    alignSelf: 'center',
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.rule}`,
  },
});
