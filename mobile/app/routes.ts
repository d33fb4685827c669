import type { DeliveryTarget, FrameKind, HotspotPlace } from '@lotlap/domain';
import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Exterior: undefined; Interior: undefined; Hotspots: undefined; Outputs: undefined };

type OfVehicle = { vehicleId: string };

export type StackRoutes = {
  SignIn: undefined;
  Inventory: undefined;
  NewVehicle: undefined;
  EditVehicle: OfVehicle;
  Vehicle: OfVehicle & NavigatorScreenParams<TabRoutes>;
  /** With `retake`, only that frame is shot. */
  Capture: OfVehicle & { kind: FrameKind; retake?: number };
  ImportPhotos: OfVehicle;
  SpinEditor: OfVehicle;
  /** A new hotspot has a `place`. */
  Hotspot: OfVehicle & { hotspotId: string; place?: HotspotPlace };
  DamageReport: OfVehicle;
  Settings: undefined;
  Backgrounds: undefined;
  Staff: undefined;
  Targets: undefined;
  /** A new target has no id. */
  Target: { kind: DeliveryTarget['kind']; targetId?: string };
  Feed: undefined;
  FeedSource: undefined;
  FeedColumns: undefined;
  FeedFile: undefined;
  ApiKeys: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it is merged into the library's own
    interface RootParamList extends StackRoutes {}
  }
}

/** Gives each screen an address in a browser, so that Back, reload and bookmarks work. */
export const linkingUnder = (basePath: string): LinkingOptions<StackRoutes> => ({
  prefixes: [],
  config: {
    path: basePath || undefined,
    initialRouteName: 'Inventory',
    screens: {
      Inventory: '',
      NewVehicle: 'new-vehicle',
      EditVehicle: 'vehicles/:vehicleId/edit',
      Vehicle: {
        path: 'vehicles/:vehicleId',
        screens: { Exterior: 'exterior', Interior: 'interior', Hotspots: 'hotspots', Outputs: 'outputs' },
      },
      Capture: { path: 'vehicles/:vehicleId/shoot/:kind(exterior|interior)', parse: { retake: Number } },
      ImportPhotos: 'vehicles/:vehicleId/import',
      SpinEditor: 'vehicles/:vehicleId/spin',
      Hotspot: {
        path: 'vehicles/:vehicleId/hotspots/:hotspotId',
        parse: { place: JSON.parse },
        stringify: { place: JSON.stringify },
      },
      DamageReport: 'vehicles/:vehicleId/damage',
      Settings: 'settings',
      Backgrounds: 'settings/backgrounds',
      Staff: 'settings/staff',
      Targets: 'settings/targets',
      Target: 'settings/targets/:kind(ftp|api)',
      Feed: 'settings/feed',
      FeedSource: 'settings/feed/source',
      FeedColumns: 'settings/feed/columns',
      FeedFile: 'settings/feed/file',
      ApiKeys: 'settings/keys',
    },
  },
});
