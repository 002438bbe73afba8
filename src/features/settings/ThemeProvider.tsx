import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {useColorScheme} from 'react-native';
import {useServices} from '@/context/services';
import {darkTheme, lightTheme, ThemeContext} from '@/context/theme';
import {type Appearance, APPEARANCE_KEY, AppearanceContext, appearanceSchema} from './appearance';

export function ThemeProvider({children}: {children: ReactNode}): ReactElement {
  const {deviceStorage} = useServices();
  const systemScheme = useColorScheme();
  const [appearance, setAppearance] = useState<Appearance>('system');
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    deviceStorage.getItem(APPEARANCE_KEY).then(
      (storedValue) => setAppearance(appearanceSchema.parse(storedValue)),
      // The session reads the same storage, and reports its failure.
      () => undefined,
    );
  }, [deviceStorage]);

  async function saveAppearance(nextAppearance: Appearance): Promise<void> {
    await deviceStorage.setItem(APPEARANCE_KEY, nextAppearance);
    setAppearance(nextAppearance);
  }

  return (
    <AppearanceContext value={{appearance, saveAppearance}}>
      <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
    </AppearanceContext>
  );
}
