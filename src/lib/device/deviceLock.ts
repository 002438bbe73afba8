/** `unavailable`: the phone has no passcode, so there is nothing to check against. */
export type UnlockResult = 'success' | 'failure' | 'unavailable';

export interface DeviceLock {
  /** Prompts for biometrics, with the phone's passcode as the fallback. */
  authenticate(promptMessage: string): Promise<UnlockResult>;
  /** Whether the system hides the app's content in the app switcher. */
  setIsPreviewHidden(isHidden: boolean): Promise<void>;
}
