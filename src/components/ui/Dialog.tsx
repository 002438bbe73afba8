import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '@/context/theme';
import {radii, spacing} from '@/styles/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Row} from './Layout';
import {Overlay} from './Overlay';

interface DialogProps {
  icon: IconName;
  title: string;
  /** One sentence about the consequence. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  /** Defaults to `onClose`. */
  onCancel?: () => void;
  /** Dismissal without a choice, so it must be harmless. */
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

/** Open while mounted: render it as `{isOpen && <Dialog />}`. */
export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onClose,
  onCancel = onClose,
  isDestructive,
  isLoading,
  children,
}: DialogProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.container}>
        <ScrollView
          style={[styles.dialog, {backgroundColor: colors.card}]}
          contentContainerStyle={styles.content}
        >
          <IconTile icon={icon} color={isDestructive ? 'error' : 'primary'} size={56} isRound />
          <AppText role="heading" variant="sectionTitle" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
          {children}
          <Row isWrapping style={styles.buttons}>
            <Button label={cancelLabel} variant="neutral" isFlexible onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isFlexible
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </Row>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {flexGrow: 0, width: '100%', maxWidth: 380, borderRadius: radii.featured},
  content: {alignItems: 'center', gap: spacing.md, padding: spacing.xl},
  buttons: {alignSelf: 'stretch', marginTop: spacing.sm},
});
