import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {type ReactElement, useState} from 'react';
import {Chip} from '@/components/ui/Chip';
import {Row} from '@/components/ui/Layout';
import {Section} from '@/components/ui/Section';
import {formatCount} from '@/lib/formatting';
import {useDevServices} from './useDevServices';

const DAY_STEPS = [1, 7, 20, 365];

export function ClockTools(): ReactElement {
  const {clock} = useDevServices();
  const [shownTime, setShownTime] = useState(clock.getTime);

  function setTime(date: Date): void {
    clock.setTime(date.getTime());
    setShownTime(date.getTime());
  }

  return (
    <Section title={`Phone clock · ${format(shownTime, 'MMM d, yyyy')}`}>
      <Row isWrapping>
        {DAY_STEPS.map((dayCount) => (
          <Chip
            key={dayCount}
            text={`+${formatCount(dayCount, 'day')}`}
            onPress={() => setTime(addDays(clock.getTime(), dayCount))}
          />
        ))}
        <Chip text="Reset clock" onPress={() => setTime(new Date())} />
      </Row>
    </Section>
  );
}
