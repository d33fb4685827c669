import type {
  Account,
  ApiKey,
  Background,
  ColumnMatch,
  ConnectionResult,
  CreatedApiKey,
  Dealership,
  DealershipChanges,
  Delivery,
  DeliveryTarget,
  Feed,
  FeedFields,
  Hotspot,
  HotspotChanges,
  ImportPreview,
  ImportResult,
  InventoryStatus,
  NewHotspot,
  NewRender,
  NewTarget,
  NewUser,
  NewVehicle,
  RenderJob,
  Role,
  Session,
  SpinPictures,
  SpinSettings,
  TargetChanges,
  Upload,
  UploadReceipt,
  User,
  VehicleChanges,
  VehicleDetail,
  VehiclePage,
  VehicleQuery,
} from '@lotlap/domain';

/** What FormData takes: a Blob in a browser, and a file's address on a phone. */
export type FilePart = Blob | { uri: string; name: string; type: string };

export type Transfer = { signal?: AbortSignal };

/**
 * Every call rejects with an `ApiError`. Every write to a vehicle is safe to repeat. Picture addresses in
 * replies need no header, and stay the same for as long as the session lasts.
 */
export interface Api {
  auth: {
    requestCode(email: string): Promise<void>;
    verify(email: string, code: string): Promise<Session>;
    account(): Promise<Account>;
    signOut(): Promise<void>;
  };
  dealership: { update(changes: DealershipChanges): Promise<Dealership> };
  staff: {
    list(): Promise<User[]>;
    add(user: NewUser): Promise<User>;
    setRole(id: string, role: Role): Promise<User>;
    remove(id: string): Promise<void>;
  };
  backgrounds: {
    list(): Promise<Background[]>;
    add(name: string, file: FilePart): Promise<UploadReceipt>;
    remove(id: string): Promise<void>;
  };
  vehicles: {
    list(query: VehicleQuery): Promise<VehiclePage>;
    get(id: string): Promise<VehicleDetail>;
    /** Refuses with `stock_taken`, or with `deleted` for the id of a deleted vehicle. */
    create(vehicle: NewVehicle): Promise<VehicleDetail>;
    update(id: string, changes: VehicleChanges): Promise<VehicleDetail>;
    remove(id: string): Promise<void>;
    upload(id: string, upload: Upload, file: FilePart, transfer?: Transfer): Promise<UploadReceipt>;
    saveSpin(id: string, settings: SpinSettings): Promise<VehicleDetail>;
    /** Small uncropped pictures, each drawn when fetched. Refuses with `not_ready` until the lap is cut out. */
    previewSpin(id: string, settings: SpinSettings): Promise<SpinPictures>;
    publish(id: string): Promise<VehicleDetail>;
    unpublish(id: string): Promise<VehicleDetail>;
  };
  hotspots: {
    add(vehicleId: string, hotspot: NewHotspot): Promise<Hotspot>;
    update(id: string, changes: HotspotChanges): Promise<Hotspot>;
    remove(id: string): Promise<void>;
  };
  renders: {
    /** The exports of the vehicle as it now is, newest first. */
    list(vehicleId: string): Promise<RenderJob[]>;
    start(vehicleId: string, render: NewRender): Promise<RenderJob>;
    get(id: string): Promise<RenderJob>;
  };
  targets: {
    list(): Promise<DeliveryTarget[]>;
    add(target: NewTarget): Promise<DeliveryTarget>;
    update(id: string, changes: TargetChanges): Promise<DeliveryTarget>;
    remove(id: string): Promise<void>;
    test(id: string): Promise<ConnectionResult>;
  };
  deliveries: {
    /** Newest first. */
    list(vehicleId: string): Promise<Delivery[]>;
    retry(id: string): Promise<void>;
  };
  inventory: {
    status(): Promise<InventoryStatus>;
    /** Changes nothing. `columns` corrects the match. */
    previewFile(file: FilePart, columns?: ColumnMatch): Promise<ImportPreview>;
    importFile(file: FilePart, columns?: ColumnMatch): Promise<ImportResult>;
    saveFeed(feed: FeedFields): Promise<Feed>;
    previewFeed(columns?: ColumnMatch): Promise<ImportPreview>;
    syncFeed(): Promise<void>;
    removeFeed(): Promise<void>;
  };
  keys: {
    list(): Promise<ApiKey[]>;
    create(name: string): Promise<CreatedApiKey>;
    revoke(id: string): Promise<void>;
  };
}

/** How an `Api` reads the session, and reports what its calls find. */
export type ApiListener = {
  token(): string | null;
  /** The server no longer accepts the current token. */
  onUnauthorised(): void;
  /** False after a timeout or a failed connection, and true after any reply. */
  onReachable(reachable: boolean): void;
};

export type ApiFactory = (listener: ApiListener) => Api;
