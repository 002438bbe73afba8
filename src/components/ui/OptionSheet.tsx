import type {ReactElement, ReactNode} from 'react';
import type {ColorName} from '@/styles/colors';
import type {IconName} from './Icon';
import {Column} from './Layout';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  return (
    <Column gap="none" role="radiogroup">
      {options.map(({value, label, ...rowProps}) => (
        <ListRow
          key={String(value)}
          title={label}
          role="radio"
          isChecked={value === selectedValue}
          onPress={() => onSelect(value)}
          {...rowProps}
        />
      ))}
    </Column>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  footer?: ReactNode;
  onClose: () => void;
}

/** Picks one option and closes. */
export function OptionSheet<Value>({
  title,
  footer,
  onSelect,
  onClose,
  ...listProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <OptionList
        {...listProps}
        onSelect={(value) => {
          onClose();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}
