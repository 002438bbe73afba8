import type {DeviceLock, UnlockResult} from '@/lib/device/deviceLock';

export interface FakeDeviceLock extends DeviceLock {
  isPreviewHidden: boolean;
}

/** `answerPrompt` stands for the user in front of the system's prompt. */
export function createFakeDeviceLock(
  answerPrompt: (promptMessage: string) => UnlockResult = () => 'success',
): FakeDeviceLock {
  const deviceLock: FakeDeviceLock = {
    isPreviewHidden: false,
    authenticate: async (promptMessage) => answerPrompt(promptMessage),
    async setIsPreviewHidden(isHidden) {
      deviceLock.isPreviewHidden = isHidden;
    },
  };
  return deviceLock;
}
