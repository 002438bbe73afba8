import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon, type IconName} from '@/components/ui/Icon';
import {Row} from '@/components/ui/Layout';
import {Touchable} from '@/components/ui/Touchable';
import {useTheme} from '@/context/theme';
import {getTint} from '@/styles/colors';
import {radii, spacing} from '@/styles/tokens';

interface RoundButtonProps {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function RoundButton({
  label,
  icon,
  isPrimary,
  isDisabled,
  onPress,
}: RoundButtonProps): ReactElement {
  const {colors} = useTheme();
  const size = isPrimary ? 80 : 52;
  const backgroundColor = isPrimary ? colors.primary : colors.inset;

  return (
    <Touchable label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <View style={isPrimary && [styles.ring, {backgroundColor: getTint(colors.primary)}]}>
        <View style={[styles.disc, {width: size, height: size, backgroundColor}]}>
          <Icon
            name={icon}
            size={isPrimary ? 30 : 24}
            color={isPrimary ? 'onPrimary' : 'textSecondary'}
          />
        </View>
      </View>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface RecorderControlsProps {
  isPaused: boolean;
  isDisabled: boolean;
  onDiscard: () => void;
  onStop: () => void;
  onTogglePause: () => void;
}

export function RecorderControls({
  isPaused,
  isDisabled,
  onDiscard,
  onStop,
  onTogglePause,
}: RecorderControlsProps): ReactElement {
  return (
    <Row gap="lg" style={styles.controls}>
      <RoundButton
        label="Discard"
        icon="trash-outline"
        isDisabled={isDisabled}
        onPress={onDiscard}
      />
      <RoundButton label="Stop" icon="stop" isPrimary isDisabled={isDisabled} onPress={onStop} />
      <RoundButton
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'mic' : 'pause'}
        isDisabled={isDisabled}
        onPress={onTogglePause}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {justifyContent: 'center', paddingBottom: spacing.sm},
  button: {minWidth: 72, alignItems: 'center', gap: spacing.sm},
  ring: {padding: spacing.sm, borderRadius: radii.pill},
  disc: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
