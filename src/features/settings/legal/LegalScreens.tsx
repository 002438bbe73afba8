import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import type {IconName} from '@/components/ui/Icon';
import {Column} from '@/components/ui/Layout';
import {Screen, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {ListGroup} from '@/components/ui/Section';
import {useServices} from '@/context/services';
import {spacing} from '@/styles/tokens';
import {SUPPORT_EMAIL, SupportRow} from '../SupportRow';
import type {LegalSection} from './legalSection';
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
        {sections.map(({heading, paragraphs}) => (
          <Column key={heading} gap="sm" style={{paddingVertical: spacing.xs}}>
            <AppText role="heading" variant="cardTitle">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="textSecondary" selectable>
                {paragraph}
              </AppText>
            ))}
          </Column>
        ))}
        {SUPPORT_EMAIL ? (
          <ListGroup title="Questions and requests">
            <SupportRow email={SUPPORT_EMAIL} />
          </ListGroup>
        ) : null}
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
