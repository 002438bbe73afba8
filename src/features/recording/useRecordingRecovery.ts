export function useRecordingRecovery(): void {}
