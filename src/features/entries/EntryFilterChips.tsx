import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {ChipRow} from '@/components/ui/ChipRow';
import {EmptyState} from '@/components/ui/EmptyState';
import {type Option, OptionSheet} from '@/components/ui/OptionSheet';
import {useCollections} from '@/features/collections/useCollections';
import {formatEntryCount} from '@/lib/formatting';
import {KIND_OPTIONS, STATUS_OPTIONS} from './entryAppearance';
import type {EntryFilter} from './entryListRepository';
import {useTags} from './entryQueries';

interface FilterChipProps<Value> {
  name: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a sheet to choose one option, or any. */
export function FilterChip<Value>({
  name,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const lowercaseName = name.toLowerCase();

  return (
    <>
      <Chip
        text={selectedLabel ?? name}
        label={
          selectedLabel
            ? `Filter by ${lowercaseName}: ${selectedLabel}`
            : `Filter by ${lowercaseName}`
        }
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={name}
          options={[
            {value: undefined, label: `Any ${lowercaseName}`, icon: 'apps', color: 'textSecondary'},
            ...options,
          ]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          footer={
            options.length === 0 && (
              <AppText color="textSecondary">
                Add a {lowercaseName} to an entry and it will appear here.
              </AppText>
            )
          }
        />
      )}
    </>
  );
}

interface EntryFilterChipsProps {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

export function hasActiveFilter(filter: EntryFilter): boolean {
  return Object.values(filter).some(Boolean);
}

export function EntryFilterChips({filter, onChange}: EntryFilterChipsProps): ReactElement {
  const {data: tags = []} = useTags();
  const {data: collections = []} = useCollections();

  return (
    <ChipRow>
      <Chip
        text="All"
        label="Show all entries"
        isSelected={!hasActiveFilter(filter)}
        onPress={() => onChange({})}
      />
      <FilterChip
        name="Kind"
        options={KIND_OPTIONS}
        value={filter.kind}
        onChange={(kind) => onChange({...filter, kind})}
      />
      <FilterChip
        name="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({...filter, status})}
      />
      <FilterChip
        name="Tag"
        options={tags.map(({tag, entryCount}) => ({
          value: tag,
          label: tag,
          subtitle: formatEntryCount(entryCount),
          icon: 'pricetag',
        }))}
        value={filter.tag}
        onChange={(tag) => onChange({...filter, tag})}
      />
      <FilterChip
        name="Collection"
        options={collections.map(({id, name, entryCount}) => ({
          value: id,
          label: name,
          subtitle: formatEntryCount(entryCount),
          icon: 'albums',
        }))}
        value={filter.collectionId}
        onChange={(collectionId) => onChange({...filter, collectionId})}
      />
    </ChipRow>
  );
}

export function NoFilterResults({onClear}: {onClear: () => void}): ReactElement {
  return (
    <EmptyState icon="funnel" title="No entries match these filters">
      <Button label="Clear filters" variant="outline" onPress={onClear} />
    </EmptyState>
  );
}
