import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Column, Row} from '@/components/ui/Layout';
import {Sheet} from '@/components/ui/Sheet';
import {useServices} from '@/context/services';
import {SupportRow} from '../SupportRow';
import {LegalSectionList} from './LegalSectionList';
import {getPrivacyPolicy} from './privacyPolicy';
import {TERMS_OF_USE} from './termsOfUse';

/** For the header gradient. The documents open in a sheet, because Sign-in has no navigator. */
export function LegalLinks({message}: {message: string}): ReactElement {
  const hasMediaStore = useServices().mediaStore !== null;
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const documents = [
    {label: 'Terms', title: 'Terms of use', sections: TERMS_OF_USE},
    {label: 'Privacy', title: 'Privacy policy', sections: getPrivacyPolicy(hasMediaStore)},
  ];
  const openDocument = documents.find(({label}) => label === openLabel);

  return (
    <Column gap="none">
      <AppText variant="detail" color="onHeaderSecondary" isCentered>
        {message}
      </AppText>
      <Row gap="none" isWrapping style={{justifyContent: 'center'}}>
        {documents.map(({label}) => (
          <Button
            key={label}
            label={label}
            variant="headerText"
            isCompact
            onPress={() => setOpenLabel(label)}
          />
        ))}
      </Row>
      {openDocument && (
        <Sheet title={openDocument.title} onClose={() => setOpenLabel(null)}>
          <LegalSectionList sections={openDocument.sections} />
          <SupportRow />
        </Sheet>
      )}
    </Column>
  );
}
