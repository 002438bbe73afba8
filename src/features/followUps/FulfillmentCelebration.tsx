import type {CalendarDate} from '@hitherto/domain/dates/calendarDate';
import {type ReactElement, useEffect} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {HeaderGradient} from '@/components/ui/HeaderGradient';
import {Column} from '@/components/ui/Layout';
import {Overlay} from '@/components/ui/Overlay';
import {useTheme} from '@/context/theme';
import type {Entry} from '@/lib/database/schema/journal';
import {radii, spacing} from '@/styles/tokens';
import {AccentEmblem} from './AccentEmblem';
import {formatElapsedTime} from './followUpFormatting';

const EMBLEM_SPRING = {duration: 700, dampingRatio: 0.5};

interface FulfillmentCelebrationProps {
  entry: Entry;
  fulfilledAt: CalendarDate;
  onClose: () => void;
}

export function FulfillmentCelebration({
  entry,
  fulfilledAt,
  onClose,
}: FulfillmentCelebrationProps): ReactElement {
  const {colors} = useTheme();
  const elapsedTime = formatElapsedTime(entry.occurredAt, fulfilledAt);
  const scale = useSharedValue(0.3);
  const emblemStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  useEffect(() => scale.set(withSpring(1, EMBLEM_SPRING)), [scale]);

  return (
    <Overlay label="Fulfilled" onClose={onClose}>
      <View style={styles.container}>
        <HeaderGradient style={[styles.card, {borderColor: colors.headerFill}]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Animated.View style={emblemStyle}>
              <AccentEmblem icon="sparkles" size={112} />
            </Animated.View>
            <AppText variant="label" color="accent">
              Fulfilled
            </AppText>
            <AppText role="heading" variant="entryTitle" color="onHeader" isCentered>
              {elapsedTime ? `After ${elapsedTime} of waiting` : 'On the very same day'}
            </AppText>
            <AppText variant="quotation" color="onHeader" isCentered>
              {entry.title}
            </AppText>
            <AppText variant="detail" color="onHeaderSecondary" isCentered>
              It is now kept with your testimonies.
            </AppText>
            <Column style={styles.action}>
              <Button label="Amen" variant="accent" onPress={onClose} />
            </Column>
          </ScrollView>
        </HeaderGradient>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center', padding: spacing.xl, pointerEvents: 'box-none'},
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderWidth: 1,
    borderRadius: radii.featured,
  },
  content: {alignItems: 'center', gap: spacing.md, padding: spacing.xl},
  action: {alignSelf: 'stretch', marginTop: spacing.sm},
});
