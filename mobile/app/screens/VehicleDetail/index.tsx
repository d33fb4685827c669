import { vehicleTitle } from '@lotlap/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { memo, useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabBar } from '@/components/TabBar';
import type { TabRoutes } from '../../routes';
import { Exterior } from '../../tabs/Exterior';
import { Hotspots } from '../../tabs/Hotspots';
import { Interior } from '../../tabs/Interior';
import { Outputs } from '../../tabs/Outputs';
import { SelectedTabContext } from '../../tabs/TabPage';
import { type VehicleScreenProps, withVehicle } from '../withVehicle';
import { PublishBar } from './PublishBar';
import { usePreviewPrefetch } from './usePreviewPrefetch';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS = { Exterior: 'rotate-cw', Interior: 'aperture', Hotspots: 'map-pin', Outputs: 'share' } as const;

const Content = memo(function Content({ vehicle, navigation }: Omit<VehicleScreenProps<'Vehicle'>, 'route'>) {
  usePreviewPrefetch(vehicle);
  const edit = () => navigation.navigate('EditVehicle', { vehicleId: vehicle.id });
  return (
    <Screen
      title={vehicleTitle(vehicle)}
      layout="fill"
      right={<IconButton icon="edit-2" label="Edit vehicle" size={20} onPress={edit} />}
    >
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <SelectedTabContext value={state.routes[state.index]?.key}>{children}</SelectedTabContext>
        )}
        tabBar={(props) => (
          <>
            <PublishBar vehicle={vehicle} />
            <TabBar {...props} icons={ICONS} />
          </>
        )}
      >
        <Tabs.Screen name="Exterior">{() => <Exterior vehicle={vehicle} />}</Tabs.Screen>
        <Tabs.Screen name="Interior">{() => <Interior vehicle={vehicle} />}</Tabs.Screen>
        <Tabs.Screen name="Hotspots">{() => <Hotspots vehicle={vehicle} />}</Tabs.Screen>
        <Tabs.Screen name="Outputs">{() => <Outputs vehicle={vehicle} />}</Tabs.Screen>
      </Tabs.Navigator>
    </Screen>
  );
});

/** Under the camera, redrawing the tabs for every frame would delay the shutter. They catch up on return. */
function WhileFocused({ vehicle, navigation }: VehicleScreenProps<'Vehicle'>) {
  const [shown, setShown] = useState(vehicle);
  if (useIsFocused() && shown !== vehicle) setShown(vehicle);
  return <Content vehicle={shown} navigation={navigation} />;
}

export const VehicleDetail = withVehicle(WhileFocused);
