import type {HiddenTheme} from '@hitherto/domain/insights/hiddenTheme';
import type {ReactElement} from 'react';
import {Chip} from '@/components/ui/Chip';
import {Row} from '@/components/ui/Layout';
import {Section} from '@/components/ui/Section';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {type Action, useAction} from '@/context/useAction';
import {unhideTheme} from './insightsRepository';

export function useUnhideTheme(): Action<[themeKey: string]> {
  const journal = useJournal();
  return useAction(async (themeKey: string) => {
    await unhideTheme(journal, themeKey);
    showToast({message: 'Theme shown again'});
  });
}

export function HiddenThemes({hiddenThemes}: {hiddenThemes: HiddenTheme[]}): ReactElement | null {
  const unhide = useUnhideTheme();
  if (hiddenThemes.length === 0) return null;
  return (
    <Section title="Hidden themes">
      <Row isWrapping>
        {hiddenThemes.map(({key, label}) => (
          <Chip
            key={key}
            text={label}
            label={`Show ${label} again`}
            icon="eye-outline"
            onPress={() => unhide.run(key)}
          />
        ))}
      </Row>
    </Section>
  );
}
