import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Column, Row} from '@/components/ui/Layout';
import {useRecordNewEntry} from '@/features/recording/useRecordNewEntry';

// About what the hero card and the tab bar leave, so that the content is centered between them.
const HEIGHT_FRACTION = 0.7;

export function EmptyJournal(): ReactElement {
  const recordNewEntry = useRecordNewEntry();
  const {height} = useWindowDimensions();
  return (
    <Column style={{minHeight: height * HEIGHT_FRACTION}}>
      <EmptyState icon="moon" title={'Your journal is empty.\nRecord your first entry.'}>
        <Column gap="xs">
          <AppText variant="quotation" color="textSecondary" isCentered>
            “Write the vision, and make it plain”
          </AppText>
          <AppText variant="captionStrong" color="textTertiary" isCentered>
            Habakkuk 2:2
          </AppText>
        </Column>
        <Row isWrapping>
          <Button
            label="New entry"
            icon="create-outline"
            isFlexible
            onPress={() => router.navigate('/entries/new')}
          />
          <Button label="Record" icon="mic" variant="outline" isFlexible onPress={recordNewEntry} />
        </Row>
        <Button
          label="Restore a backup or import"
          variant="text"
          isCompact
          onPress={() => router.navigate('/restore')}
        />
      </EmptyState>
    </Column>
  );
}
