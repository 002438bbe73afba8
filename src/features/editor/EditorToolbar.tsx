import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@/components/ui/AppText';
import {Icon, type IconName} from '@/components/ui/Icon';
import {Row} from '@/components/ui/Layout';
import {Touchable} from '@/components/ui/Touchable';
import {useTheme} from '@/context/theme';
import {contentColumn, spacing} from '@/styles/tokens';

export const TOOLBAR_HEIGHT = 60;

/** Stays above the keyboard. */
export function EditorToolbar({children}: {children: ReactNode}): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{opened: insets.bottom}}>
      <View
        style={[
          styles.toolbar,
          {backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom},
        ]}
      >
        <Row gap="none" style={[contentColumn, styles.tools]}>
          {children}
        </Row>
      </View>
    </KeyboardStickyView>
  );
}

interface ToolButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ToolButton({label, icon, onPress, isDisabled}: ToolButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={23} color="primary" />
      <AppText
        variant="captionStrong"
        color="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: {borderTopWidth: 1},
  tools: {paddingHorizontal: spacing.sm},
  button: {flex: 1, height: TOOLBAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2},
});
