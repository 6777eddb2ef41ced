import type { ComponentType, Ref } from 'react';

export type Unsubscribe = () => void;

/** `denied` means that the system will not prompt again; only its settings can grant access. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Credentials {
  uid: string;
  token: string;
}

export interface CredentialStore {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  /** Keeps the device tokens. */
  clear(): Promise<void>;
  /** A device token proves to a password reset that this phone has used an account. */
  loadDeviceTokens(): Promise<string[]>;
  saveDeviceTokens(deviceTokens: string[]): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2 code. */
  getRegion(): string;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(): void;
}

export interface Network {
  apiUrl: string;
  fetch: typeof fetch;
  /** Opens `/live` with `token` as the bearer token. The returned function closes the socket. */
  openLiveSocket(token: string, handlers: SocketHandlers): Unsubscribe;
  /** Calls `listener` with the current connectivity and after each change. */
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Builds a multipart body whose `file` field contains `file`. */
  createUploadBody(file: LocalFile): Promise<FormData>;
}

export interface NotificationContent {
  title: string;
  body: string;
}

export interface Push {
  /** Resolves to null while reminders are local notifications. */
  getToken(): Promise<string | null>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces any pending notification of `itemId`. */
  schedule(
    itemId: string,
    date: Date,
    content: NotificationContent,
  ): Promise<void>;
  /** Removes the pending or displayed notification of `itemId`. */
  cancel(itemId: string): Promise<void>;
  /** Calls `listener` when the user taps a notification, including the one that launched the app. */
  onReceive(listener: (itemId: string) => void): Unsubscribe;
}

export interface Offer {
  id: string;
  tier: 'premium' | 'family';
  /** Monthly price, formatted by the store. */
  price: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; receipt: string }
  | { outcome: 'cancelled' | 'failed' | 'unavailable' };

export interface BillingStatus {
  isAvailable: boolean;
  /** The receipt of the store account's latest subscription, active or lapsed. */
  receipt: string | null;
}

/** The app store. A receipt grants nothing until the server has verified it. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(offerId: string): Promise<PurchaseResult>;
  /** Resolves to the receipts of the store account. */
  restore(): Promise<string[]>;
  status(): Promise<BillingStatus>;
}

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface PhotoCameraHandle {
  takePhoto(): Promise<LocalFile>;
}

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  onError(error: Error): void;
}

export interface PhotoCameraProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
}

export interface BarcodeCameraProps extends CameraViewProps {
  /** Called for every frame that contains a code, so one code arrives many times. */
  onScan(code: string): void;
}

/** Both views fill their parent. */
export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  PhotoView: ComponentType<PhotoCameraProps>;
  BarcodeView: ComponentType<BarcodeCameraProps>;
}

export interface SpeechHandlers {
  /** Receives the whole transcript so far. */
  onTranscript(text: string): void;
  onError(reason: 'denied' | 'unavailable' | 'failed'): void;
}

export interface Speech {
  /** Prompts for permission when it is undetermined. Failures go to `handlers.onError`. */
  start(languageTag: string, handlers: SpeechHandlers): Promise<void>;
  /** Resolves to the final transcript, which is empty when nothing was recognised. */
  stop(): Promise<string>;
  cancel(): Promise<void>;
}

export interface DatePickerProps {
  value: Date;
  languageTag: string;
  onSelect(date: Date): void;
  onCancel(): void;
}

/** The file pickers resolve to null on cancellation. */
export interface Pickers {
  pickPhoto(): Promise<LocalFile | null>;
  pickPdf(): Promise<LocalFile | null>;
  /** Shown while mounted: as an inline calendar on iOS and as a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
}

export interface Sharing {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, content: string): Promise<void>;
}

export type SocialProvider = 'apple' | 'google';

export interface SocialIdentity {
  idToken: string;
  /** The raw nonce of the request, or null when the provider's library supports none. */
  nonce: string | null;
  displayName: string | null;
}

export interface SocialSignIn {
  providers: SocialProvider[];
  /** Resolves to null on cancellation. */
  signIn(provider: SocialProvider): Promise<SocialIdentity | null>;
  /** Prompts for the single-use code that revokes an authorization. Resolves to null on cancellation. */
  requestAppleAuthorizationCode(): Promise<string | null>;
}

export interface CrashReporter {
  setUserId(uid: string | null): void;
  reportError(error: unknown): void;
}

export interface System {
  appVersion: string;
  openSettings(): Promise<void>;
  hideSplashScreen(): Promise<void>;
  /** Deletes the app's own copy of a photo or PDF, if it exists, and never the user's original. */
  deleteTemporaryFile(file: LocalFile): Promise<void>;
  /** Deletes every such copy and every shared export, also those of an earlier process. */
  deleteAllTemporaryFiles(): Promise<void>;
  /** Keeps the screen on while enabled. */
  setKeepAwake(isEnabled: boolean): void;
}

/** Everything that touches the device. Each entry point passes its implementations to `App`. */
export interface AppServices {
  billing: Billing;
  camera: Camera;
  crashReporter: CrashReporter;
  credentials: CredentialStore;
  locale: DeviceLocale;
  network: Network;
  pickers: Pickers;
  push: Push;
  sharing: Sharing;
  socialSignIn: SocialSignIn;
  speech: Speech;
  storage: KeyValueStorage;
  system: System;
}
