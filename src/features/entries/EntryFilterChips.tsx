import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {ChipRow} from '@/components/ui/ChipRow';
import {EmptyState} from '@/components/ui/EmptyState';
import type {Option} from '@/components/ui/OptionSheet';
import {useCollections} from '@/features/collections/useCollections';
import {formatEntryCount} from '@/lib/formatting';
import {KIND_OPTIONS, STATUS_OPTIONS} from './entryAppearance';
import {type EntryFilter, hasActiveFilter} from './entryListRepository';
import {useTags} from './entryQueries';
import {FilterSheet, type FilterSheetProps} from './FilterSheet';

type FilterChipProps<Value> = Omit<FilterSheetProps<Value>, 'onClose'>;

interface FilterButtonProps {
  name: string;
  selectedLabel: string | undefined;
  isSelected: boolean;
  renderSheet: (onClose: () => void) => ReactElement;
}

function FilterButton({
  name,
  selectedLabel,
  isSelected,
  renderSheet,
}: FilterButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = `Filter by ${name.toLowerCase()}`;
  return (
    <>
      <Chip
        text={selectedLabel ?? name}
        label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        trailingIcon="chevron-down"
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

/** A chip that opens a sheet to choose one option, or any. */
export function FilterChip<Value>(props: FilterChipProps<Value>): ReactElement {
  const {name, options, value} = props;
  return (
    <FilterButton
      name={name}
      selectedLabel={options.find((option) => option.value === value)?.label}
      isSelected={value !== undefined}
      renderSheet={(onClose) => <FilterSheet {...props} onClose={onClose} />}
    />
  );
}

/** Counting tags reads a row for each use of a tag, so it waits until the sheet opens. */
function TagFilterSheet(
  props: Omit<FilterSheetProps<string>, 'name' | 'options'>,
): ReactElement | null {
  const {data: tags = [], isPending} = useTags();
  if (isPending) return null;
  const options = tags.map(({tag, entryCount}): Option<string> => ({
    value: tag,
    label: tag,
    subtitle: formatEntryCount(entryCount),
    icon: 'pricetag',
  }));
  return <FilterSheet name="Tag" options={options} {...props} />;
}

interface EntryFilterChipsProps {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

export function EntryFilterChips({filter, onChange}: EntryFilterChipsProps): ReactElement {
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
      <FilterButton
        name="Tag"
        selectedLabel={filter.tag}
        isSelected={filter.tag !== undefined}
        renderSheet={(onClose) => (
          <TagFilterSheet
            value={filter.tag}
            onChange={(tag) => onChange({...filter, tag})}
            onClose={onClose}
          />
        )}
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
