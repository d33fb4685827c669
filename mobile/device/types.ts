import type { FrameKind, Size } from '@lotlap/domain';
import type { ComponentType } from 'react';
import type { FilePart } from '@/api/types';

/** A temporary file from the camera or a picker. Its size is zero when this device cannot read the format. */
export type Photo = Size & { uri: string; name: string };

export type Permission = 'granted' | 'undecided' | 'denied';

export type Lens = {
  aspect: number;
  /** The photo shows the moment of the call, however late it arrives. */
  instant?: boolean;
  shoot(): Promise<Photo>;
};

/** A viewfinder fills its parent. Both callbacks must keep their identity between renders. */
export type ViewfinderProps = {
  kind: FrameKind;
  onReady: (lens: Lens) => void;
  onError: (message: string) => void;
};

export type Camera = {
  permission(): Promise<Permission>;
  ask(): Promise<Permission>;
  /** Rejects, with what to do instead, where an app cannot open the settings. */
  openSettings(): Promise<void>;
  Viewfinder: ComponentType<ViewfinderProps>;
};

/** Where the back camera points. */
export type Aim = {
  /** Clockwise seen from above. Only differences mean anything. */
  headingDeg: number;
  pitchDeg: number;
  /** Clockwise from the nearest of portrait and landscape. */
  rollDeg: number;
  landscape: boolean;
  /** About all axes together. Null without a gyroscope. */
  turnDegPerS: number | null;
  /** The heading's zero stays put when the sensor is stopped and started. */
  absolute: boolean;
};

export type Motion = {
  /** Call it from a tap: Safari asks for its sensors only then. */
  prepare(): void;
  /** Readings arrive steadily, also at rest. None arrive without a compass. */
  watch(listener: (aim: Aim) => void): () => void;
};

/** Pictures that outlive the app's process. */
export type PhotoFiles = {
  /** Copies the file. `temporaryUri` stays valid until `release`, so that a failed save can be retried. */
  keep(name: string, temporaryUri: string): Promise<void>;
  /** Writes an upright JPEG, never enlarged. */
  shrink(from: string, to: string, maxSide: number): Promise<void>;
  /** These two answer null for a file that is not there. */
  uri(name: string): Promise<string | null>;
  part(name: string): Promise<FilePart | null>;
  /** For a temporary file that is sent at once. */
  partAt(uri: string): Promise<FilePart>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  /** Deletes a temporary file. Never throws. */
  release(temporaryUri: string): void;
  freeBytes(): Promise<number>;
};

export type KeyValues = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

export type Storage = KeyValues & { keys(): Promise<readonly string[]> };

export type Network = {
  watch(listener: (state: { connected: boolean; wifi: boolean }) => void): () => void;
};

/** Each answers no photos when the user cancels. */
export type Picker = { choose(many: boolean): Promise<Photo[]>; shoot(): Promise<Photo[]> };

/** `uri` is on the server or on this device. */
export type Output = { uri: string; name: string; mimeType: string };

export type Printer = {
  /** A picture on this device or the server, as a data: address. Read one at a time. */
  inline(pictureUri: string): Promise<string>;
  /** Answers the PDF's address. */
  print(html: string): Promise<string>;
};

export type Outputs = {
  /** Answers the name of the place it went to, or null when access to that place is denied. */
  save(output: Output): Promise<string | null>;
  share(output: Output): Promise<void>;
  /** False where there is no share sheet. */
  shareLink(url: string, title: string): Promise<boolean>;
  /** Null where only the server can print. */
  printer: Printer | null;
};

export type Device = {
  camera: Camera;
  motion: Motion;
  photos: PhotoFiles;
  storage: Storage;
  secrets: KeyValues;
  network: Network;
  picker: Picker;
  outputs: Outputs;
  /** Keeps the screen awake and turned one way, until the returned function is called. */
  holdScreen(orientation: 'landscape' | 'portrait'): () => void;
  /** Disables auto-lock until the returned function is called. */
  keepAwake(): () => void;
  buzz(): void;
};
