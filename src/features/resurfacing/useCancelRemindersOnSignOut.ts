export function useCancelRemindersOnSignOut(): void {}
