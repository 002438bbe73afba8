export function useTeamsWatcher(): void {}
