import type {FirebaseOptions} from 'firebase/app';

interface BuildSettings {
  firebaseOptions: FirebaseOptions;
  supportEmail: string;
}

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time, so none can be computed. */
export function readBuildSettings(): BuildSettings {
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? '',
  };
  const missingNames = Object.entries(settings).flatMap(([name, value]) => (value ? [] : [name]));
  if (missingNames.length > 0)
    throw new Error(`Missing build settings: ${missingNames.join(', ')}`);

  return {
    firebaseOptions: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    supportEmail: settings.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}
