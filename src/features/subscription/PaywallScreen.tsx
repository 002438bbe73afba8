import {useLocalSearchParams} from 'expo-router';
import {type ReactElement, useEffect, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {FocusedStatusBar} from '@/components/ui/FocusedStatusBar';
import {HeaderGradient} from '@/components/ui/HeaderGradient';
import {IconTile} from '@/components/ui/IconTile';
import {Column, Row} from '@/components/ui/Layout';
import {ListRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {useBottomPadding} from '@/components/ui/Screen';
import {HeaderButton} from '@/components/ui/ScreenHeader';
import {useServices} from '@/context/services';
import {darkTheme, ThemeContext} from '@/context/theme';
import {LegalLinks} from '@/features/settings/legal/LegalLinks';
import {navigateBack} from '@/lib/navigation';
import {contentColumn, MIN_TOUCH_SIZE, radii, spacing} from '@/styles/tokens';
import {CheckoutPanel, ManageButton} from './CheckoutPanel';
import {findBenefit, listBenefits, type PremiumBenefit} from './premiumBenefits';
import {usePlanDescription} from './usePlanDescription';
import {
  discardInterruptedAction,
  resumeInterruptedAction,
  useHasPremiumAccess,
} from './usePremiumGate';

function PaywallHeading({benefit}: {benefit: PremiumBenefit | undefined}): ReactElement {
  const isPremium = useHasPremiumAccess();
  const [wasPremiumOnOpen] = useState(isPremium);
  const plan = usePlanDescription();
  const premiumTitle = wasPremiumOnOpen ? 'You have Premium' : 'Welcome to Premium';

  return (
    <Column gap="sm" style={styles.heading}>
      <IconTile
        icon={isPremium ? 'checkmark-circle' : (benefit?.icon ?? 'star')}
        color="accent"
        size={56}
        isRound
      />
      <AppText role="heading" aria-live="polite" variant="screenTitle" color="onHeader" isCentered>
        {isPremium ? premiumTitle : (benefit?.headline ?? 'Keep more of what you receive')}
      </AppText>
      {isPremium && (
        <AppText color="onHeaderSecondary" isCentered>
          {plan.subtitle}
        </AppText>
      )}
    </Column>
  );
}

function BenefitList({leadingBenefit}: {leadingBenefit: PremiumBenefit | undefined}): ReactElement {
  return (
    <Column gap="none">
      {listBenefits(leadingBenefit).map(({feature, icon, color, title, description}) => (
        <ListRow key={feature} icon={icon} color={color} title={title} subtitle={description} />
      ))}
    </Column>
  );
}

function PaywallActions(): ReactElement {
  const {billing} = useServices();
  if (useHasPremiumAccess()) {
    return (
      <>
        <Button label="Continue" variant="accent" onPress={resumeInterruptedAction} />
        <ManageButton />
      </>
    );
  }
  if (billing) return <CheckoutPanel billing={billing} />;
  return (
    <>
      <Notice
        icon="information-circle"
        title="Purchases are unavailable"
        message="Premium can’t be bought in this version of Hitherto."
      />
      <Button label="Back to my journal" variant="header" onPress={navigateBack} />
    </>
  );
}

export function PaywallScreen(): ReactElement {
  const benefit = findBenefit(useLocalSearchParams<{feature?: string}>().feature);
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  useEffect(() => discardInterruptedAction, []);

  // The gradient is dark in both themes, so the parts on it take the dark theme's colors.
  return (
    <ThemeContext value={darkTheme}>
      <HeaderGradient style={[styles.screen, {paddingTop: insets.top + spacing.sm}]}>
        <FocusedStatusBar style="light" />
        <Row gap="none" style={[contentColumn, styles.toolbar]}>
          <HeaderButton label="Close" icon="close" onPress={navigateBack} />
          <AppText
            variant="label"
            color="accent"
            maxFontSizeMultiplier={1.3}
            isCentered
            style={styles.toolbarTitle}
          >
            Hitherto Premium
          </AppText>
        </Row>
        <ScrollView style={styles.screen} contentContainerStyle={[contentColumn, styles.content]}>
          <PaywallHeading benefit={benefit} />
          <BenefitList leadingBenefit={benefit} />
          <LegalLinks message="If Premium ends, your journal and teams stay." />
        </ScrollView>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.footer}
          contentContainerStyle={[contentColumn, styles.footerContent, {paddingBottom}]}
        >
          <PaywallActions />
        </ScrollView>
      </HeaderGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  toolbar: {paddingHorizontal: spacing.sm},
  toolbarTitle: {flex: 1, marginRight: MIN_TOUCH_SIZE},
  content: {gap: spacing.md, paddingBottom: spacing.sm},
  heading: {alignItems: 'center'},
  // With large text the pinned actions scroll too, and leave room for the benefits.
  footer: {
    flexGrow: 0,
    maxHeight: '62%',
    backgroundColor: darkTheme.colors.scrim,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  footerContent: {gap: spacing.sm, paddingTop: spacing.lg},
});
