/**
 * The device capabilities that the app receives from its entry point.
 * `adapters/` implements them for a phone and `dev/fakes/` for the preview and Jest.
 */
import type { ComponentType, Ref } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** `blocked` means that the system no longer shows a prompt, so only Settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface KeychainAdapter {
  /** Resolves to null only when `key` is absent; rejects when the keychain is unavailable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface CryptoAdapter {
  /** Returns a lowercase version 4 UUID. */
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** AES-256-GCM with a random nonce. Returns nonce, ciphertext and tag, concatenated. */
  encrypt(key: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `sealed` fails authentication under `key`. */
  decrypt(key: Uint8Array, sealed: Uint8Array): Promise<Uint8Array>;
}

export interface ConnectivityAdapter {
  getIsOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Position {
  lat: number;
  lng: number;
  accuracyMetres: number | null;
}

export interface LocationAdapter extends PermissionAdapter {
  getIsServiceEnabled(): Promise<boolean>;
  /** May stay pending indefinitely without a fix; the caller applies its own timeout. */
  getPosition(): Promise<Position>;
}

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  takePhoto(): Promise<Photo>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  onReady(): void;
  onError(): void;
}

export interface CameraAdapter extends PermissionAdapter {
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PhotoLibraryAdapter extends PermissionAdapter {
  /** Resolves to an empty array when the user cancels. */
  pickPhotos(maxCount: number): Promise<Photo[]>;
}

export interface FilesAdapter {
  /** Writes a JPEG copy whose longer edge is at most `maxEdgePixels`; `quality` is in (0, 1]. */
  resizePhoto(photo: Photo, maxEdgePixels: number, quality: number): Promise<Photo & { byteCount: number }>;
  /** Returns the file as a part that the `fetch` adapter accepts in a `FormData` body. */
  getUploadPart(uri: string): Promise<Blob>;
  /** Deletes captured photos, receipt files and cached images. */
  clearTemporaryFiles(): Promise<void>;
}

export interface ViewCaptureAdapter {
  /** Renders `view` to a temporary PNG file and returns its URI. */
  capturePng(view: View): Promise<string>;
}

export interface SharingAdapter {
  sharePng(uri: string, dialogTitle: string): Promise<void>;
}

export interface ScreenPrivacyAdapter {
  /** Hides or shows the app's content in the app switcher. */
  setIsEnabled(isEnabled: boolean): Promise<void>;
}

export interface BackgroundTaskAdapter {
  /** Must be called at module scope, before React mounts. `runTask` rejects to report a failure. */
  defineTask(runTask: () => Promise<void>): void;
  scheduleTask(): Promise<void>;
}

export interface LinkingAdapter {
  openSettings(): Promise<void>;
  callPhone(phoneNumber: string): Promise<void>;
}

export interface HapticsAdapter {
  playFeedback(kind: 'keyPress' | 'success' | 'warning' | 'error'): void;
}

export interface DeviceAdapter {
  appVersion: string;
  /** Returns the phone's BCP 47 language tag, such as `de-DE`. */
  getLocale(): string;
}

export interface Adapters {
  keychain: KeychainAdapter;
  storage: StorageAdapter;
  crypto: CryptoAdapter;
  fetch: typeof fetch;
  createWebSocket(url: string): WebSocket;
  connectivity: ConnectivityAdapter;
  location: LocationAdapter;
  camera: CameraAdapter;
  photoLibrary: PhotoLibraryAdapter;
  files: FilesAdapter;
  viewCapture: ViewCaptureAdapter;
  sharing: SharingAdapter;
  screenPrivacy: ScreenPrivacyAdapter;
  backgroundTask: BackgroundTaskAdapter;
  linking: LinkingAdapter;
  haptics: HapticsAdapter;
  device: DeviceAdapter;
}
