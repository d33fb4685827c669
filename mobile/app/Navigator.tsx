import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { useMemo } from 'react';
import { colors } from '@/constants/theme';
import { IDLE_POLL_MS } from '@/constants/timing';
import { ConfirmProvider } from '@/context/ConfirmContext';
import { InventoryProvider } from '@/context/InventoryContext';
import { RequestsProvider } from '@/context/RequestsProvider';
import { useSession } from '@/context/SessionContext';
import { UploadsProvider } from '@/context/UploadsContext';
import { useBackgrounds } from '@/hooks/useBackgrounds';
import { linkingUnder, type StackRoutes } from './routes';
import { ApiKeys } from './screens/ApiKeys';
import { Backgrounds } from './screens/Backgrounds';
import { Capture } from './screens/Capture';
import { DamageReport } from './screens/DamageReport';
import { InventoryFeed } from './screens/Feed';
import { FeedColumns } from './screens/Feed/FeedColumns';
import { FeedFile } from './screens/Feed/FeedFile';
import { FeedSource } from './screens/Feed/FeedSource';
import { HotspotForm } from './screens/HotspotForm';
import { ImportPhotos } from './screens/ImportPhotos';
import { Inventory } from './screens/Inventory';
import { Settings } from './screens/Settings';
import { SignIn } from './screens/SignIn';
import { SpinEditor } from './screens/SpinEditor';
import { Staff } from './screens/Staff';
import { Targets } from './screens/Targets';
import { TargetForm } from './screens/Targets/TargetForm';
import { VehicleDetail } from './screens/VehicleDetail';
import { EditVehicle } from './screens/VehicleForm/EditVehicle';
import { NewVehicle } from './screens/VehicleForm/NewVehicle';

const Stack = createNativeStackNavigator<StackRoutes>();

const CONTAINER = {
  theme: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } },
  documentTitle: { enabled: false },
  onReady: hideSplash,
};
// iOS 26 would otherwise take a drag across the spin for a swipe back.
const SCREENS = { headerShown: false, fullScreenGestureEnabled: false };

export type NavigatorProps = {
  /** Where the app is served, such as "/app". Left out on a phone, which has no address bar. */
  basePath?: string;
};

function SignedIn({ basePath }: NavigatorProps) {
  const { refresh } = useSession();
  useQuery({
    queryKey: ['account'],
    queryFn: refresh,
    refetchInterval: IDLE_POLL_MS * 4,
    notifyOnChangeProps: [],
  });
  // Fetched now, so that the editor can offer them once the signal has gone.
  useBackgrounds();
  const linking = useMemo(() => (basePath === undefined ? undefined : linkingUnder(basePath)), [basePath]);
  return (
    <NavigationContainer {...CONTAINER} linking={linking}>
      <Stack.Navigator screenOptions={SCREENS}>
        <Stack.Screen name="Inventory" component={Inventory} />
        <Stack.Screen name="NewVehicle" component={NewVehicle} />
        <Stack.Screen name="EditVehicle" component={EditVehicle} />
        <Stack.Screen name="Vehicle" component={VehicleDetail} />
        <Stack.Screen
          name="Capture"
          component={Capture}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="ImportPhotos" component={ImportPhotos} />
        <Stack.Screen name="SpinEditor" component={SpinEditor} />
        <Stack.Screen name="Hotspot" component={HotspotForm} />
        <Stack.Screen name="DamageReport" component={DamageReport} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="Backgrounds" component={Backgrounds} />
        <Stack.Screen name="Staff" component={Staff} />
        <Stack.Screen name="Targets" component={Targets} />
        <Stack.Screen name="Target" component={TargetForm} />
        <Stack.Screen name="Feed" component={InventoryFeed} />
        <Stack.Screen name="FeedSource" component={FeedSource} />
        <Stack.Screen name="FeedColumns" component={FeedColumns} />
        <Stack.Screen name="FeedFile" component={FeedFile} />
        <Stack.Screen name="ApiKeys" component={ApiKeys} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Navigator({ basePath }: NavigatorProps) {
  const { account } = useSession();
  return (
    <RequestsProvider key={account?.user.id}>
      {account ? (
        <InventoryProvider>
          <UploadsProvider>
            <ConfirmProvider>
              <SignedIn basePath={basePath} />
            </ConfirmProvider>
          </UploadsProvider>
        </InventoryProvider>
      ) : (
        <NavigationContainer {...CONTAINER}>
          <Stack.Navigator screenOptions={SCREENS}>
            <Stack.Screen name="SignIn" component={SignIn} />
          </Stack.Navigator>
        </NavigationContainer>
      )}
    </RequestsProvider>
  );
}
