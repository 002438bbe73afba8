import type {ReactElement} from 'react';
import {Chip} from '@/components/ui/Chip';
import {Row} from '@/components/ui/Layout';
import {Section} from '@/components/ui/Section';
import {useIsOnline} from '@/context/services';
import {showToast} from '@/context/toast';
import {useDevServices} from './useDevServices';

export function NetworkTools(): ReactElement {
  const {connectivity, mediaStore} = useDevServices();
  const isOnline = useIsOnline();

  function setAreUploadsFailing(isFailing: boolean): void {
    mediaStore.setIsFailing(isFailing);
    showToast({message: isFailing ? 'Uploads will fail' : 'Uploads will succeed'});
  }

  return (
    <Section title="Network">
      <Row isWrapping>
        <Chip
          text={isOnline ? 'Go offline' : 'Go online'}
          isSelected={!isOnline}
          onPress={() => connectivity.setIsOffline(isOnline)}
        />
        <Chip text="Fail uploads" onPress={() => setAreUploadsFailing(true)} />
        <Chip text="Accept uploads" onPress={() => setAreUploadsFailing(false)} />
      </Row>
    </Section>
  );
}
