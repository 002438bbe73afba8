import {TRIAL_DURATION_DAYS} from '@hitherto/domain/subscription/products';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Icon} from '@/components/ui/Icon';
import {Row} from '@/components/ui/Layout';
import {Touchable} from '@/components/ui/Touchable';
import {useTheme} from '@/context/theme';
import type {Offer} from '@/lib/billing/billing';
import {radii, spacing} from '@/styles/tokens';
import type {Checkout} from './useCheckout';

const PERIOD_NAMES = {month: 'Monthly', year: 'Yearly'};

function formatPrice({displayPrice, billingPeriod}: Offer): string {
  return `${displayPrice} a ${billingPeriod}`;
}

function describeTerms(offer: Offer): string {
  return offer.isTrialEligible
    ? `Free for ${TRIAL_DURATION_DAYS} days, then ${formatPrice(offer)} until you cancel. Cancel a day before the trial ends to pay nothing.`
    : `${formatPrice(offer)}, starting today. Renews until you cancel.`;
}

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function OfferCard({offer, isSelected, isDisabled, onPress}: OfferCardProps): ReactElement {
  const {colors} = useTheme();
  const periodName = PERIOD_NAMES[offer.billingPeriod];
  return (
    <Touchable
      role="radio"
      label={`${periodName}, ${formatPrice(offer)}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, {borderColor: isSelected ? colors.accent : colors.headerFill}]}
    >
      <Row isSpaceBetween>
        <AppText variant="detailStrong" color="onHeaderSecondary">
          {periodName}
        </AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'onHeaderSecondary'}
        />
      </Row>
      <AppText variant="sectionTitle" color="onHeader">
        {offer.displayPrice}
      </AppText>
    </Touchable>
  );
}

interface OfferPickerProps {
  offers: Offer[];
  defaultOffer: Offer;
  checkout: Checkout;
}

export function OfferPicker({offers, defaultOffer, checkout}: OfferPickerProps): ReactElement {
  const [selectedId, setSelectedId] = useState(defaultOffer.productId);
  const selectedOffer = offers.find(({productId}) => productId === selectedId) ?? defaultOffer;
  const isBusy = checkout.runningStep !== null;
  return (
    <>
      <Row role="radiogroup" isWrapping>
        {offers.map((offer) => (
          <OfferCard
            key={offer.productId}
            offer={offer}
            isSelected={offer === selectedOffer}
            isDisabled={isBusy}
            onPress={() => setSelectedId(offer.productId)}
          />
        ))}
      </Row>
      <Button
        label={
          selectedOffer.isTrialEligible ? `Start ${TRIAL_DURATION_DAYS}-day trial` : 'Subscribe'
        }
        variant="accent"
        isLoading={checkout.runningStep === 'purchase'}
        isDisabled={isBusy}
        onPress={() => checkout.purchase(selectedOffer)}
      />
      <AppText variant="caption" color="onHeaderSecondary" isCentered>
        {describeTerms(selectedOffer)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
