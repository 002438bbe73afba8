import type {ReactElement} from 'react';
import type {IconName} from '@/components/ui/Icon';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {ListGroup} from '@/components/ui/Section';
import {useServices} from '@/context/services';
import {SupportRow} from '../SupportRow';
import type {LegalSection} from './legalSection';
import {LegalSectionList} from './LegalSectionList';
import licenseNotices from './licenseNotices.json';
import {getPrivacyPolicy} from './privacyPolicy';
import {TERMS_OF_USE} from './termsOfUse';

interface LegalScreenProps {
  icon: IconName;
  title: string;
  sections: LegalSection[];
}

function LegalScreen({icon, title, sections}: LegalScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader navigation="back" icon={icon} title={title} />
      <ScreenScrollView>
        <LegalSectionList sections={sections} />
        <ListGroup title="Questions and requests">
          <SupportRow />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

export function PrivacyPolicyScreen(): ReactElement {
  const sections = getPrivacyPolicy(useServices().mediaStore !== null);
  return <LegalScreen icon="shield-checkmark" title="Privacy policy" sections={sections} />;
}

export function TermsScreen(): ReactElement {
  return <LegalScreen icon="document-text" title="Terms of use" sections={TERMS_OF_USE} />;
}

export function LicensesScreen(): ReactElement {
  return <LegalScreen icon="ribbon" title="License notices" sections={licenseNotices} />;
}
