import {type ReactElement, useState} from 'react';
import {ListRow} from '@/components/ui/ListRow';
import {type Option, OptionSheet} from '@/components/ui/OptionSheet';
import {useAction} from '@/context/useAction';
import {type Appearance, useAppearance} from './appearance';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  {value: 'system', label: 'Match my phone', icon: 'phone-portrait'},
  {value: 'light', label: 'Light', icon: 'sunny'},
  {value: 'dark', label: 'Dark', icon: 'moon'},
];

export function AppearanceRow(): ReactElement {
  const {appearance, saveAppearance} = useAppearance();
  const save = useAction(saveAppearance);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast"
        title="Appearance"
        subtitle={APPEARANCE_OPTIONS.find(({value}) => value === appearance)?.label}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          selectedValue={appearance}
          onSelect={save.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
