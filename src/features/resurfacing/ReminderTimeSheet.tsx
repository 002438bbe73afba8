import {format} from 'date-fns/format';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {Row} from '@/components/ui/Layout';
import {Section} from '@/components/ui/Section';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Sheet} from '@/components/ui/Sheet';
import type {ReminderTime} from './reminderScheduler';

type TimeOfDay = Pick<ReminderTime, 'hour' | 'minute'>;

const HOUR_OFFSETS = Array.from({length: 12}, (_value, index) => index);
const MINUTES = [0, 15, 30, 45];
const PERIODS = [
  {value: 'am', label: 'AM'},
  {value: 'pm', label: 'PM'},
] as const;

/** "8:00 AM" */
export function formatTimeOfDay({hour, minute}: TimeOfDay): string {
  return format(new Date(2000, 0, 1, hour, minute), 'h:mm a');
}

interface NumberGridProps {
  values: number[];
  selectedValue: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
}

function NumberGrid({values, selectedValue, formatValue, onSelect}: NumberGridProps): ReactElement {
  return (
    <Row isWrapping>
      {values.map((value) => (
        <View key={value} style={{flexBasis: '21%', flexGrow: 1}}>
          <Chip
            text={formatValue(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        </View>
      ))}
    </Row>
  );
}

interface ReminderTimeSheetProps {
  initialTime: TimeOfDay;
  onSelect: (time: TimeOfDay) => void;
  onClose: () => void;
}

export function ReminderTimeSheet({
  initialTime,
  onSelect,
  onClose,
}: ReminderTimeSheetProps): ReactElement {
  const [period, setPeriod] = useState<'am' | 'pm'>(initialTime.hour < 12 ? 'am' : 'pm');
  const [hourOffset, setHourOffset] = useState(initialTime.hour % 12);
  const [minute, setMinute] = useState(initialTime.minute);
  const time = {hour: hourOffset + (period === 'pm' ? 12 : 0), minute};

  function handleSubmit(): void {
    onClose();
    onSelect(time);
  }

  return (
    <Sheet
      title="Reminder time"
      onClose={onClose}
      footer={<Button label={`Remind me at ${formatTimeOfDay(time)}`} onPress={handleSubmit} />}
    >
      <SegmentedControl segments={PERIODS} selectedValue={period} onSelect={setPeriod} />
      <Section title="Hour">
        <NumberGrid
          values={HOUR_OFFSETS}
          selectedValue={hourOffset}
          formatValue={(value) => String(value || 12)}
          onSelect={setHourOffset}
        />
      </Section>
      <Section title="Minute">
        <NumberGrid
          values={MINUTES}
          selectedValue={minute}
          formatValue={(value) => `:${String(value).padStart(2, '0')}`}
          onSelect={setMinute}
        />
      </Section>
    </Sheet>
  );
}
