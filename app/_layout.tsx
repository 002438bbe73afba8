export {RootLayout as default} from '@/features/shell/RootLayout';
export {RecoveryScreen as ErrorBoundary} from '@/features/shell/RecoveryScreen';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = {anchor: '(tabs)'};
