import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '@/context/theme';
import {radii, spacing} from '@/styles/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {HeaderGradient} from './HeaderGradient';
import {Icon, type IconName} from './Icon';
import {Column} from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step, usually one Button. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, children}: EmptyStateProps): ReactElement {
  const {colors} = useTheme();
  const ringStyle = [styles.ring, {backgroundColor: `${colors.primary}14`}];
  return (
    <Column style={styles.container}>
      <View style={ringStyle}>
        <View style={ringStyle}>
          <HeaderGradient style={styles.disc}>
            <Icon name={icon} size={42} color="accent" />
          </HeaderGradient>
        </View>
      </View>
      <AppText role="heading" variant="sectionTitle" isCentered style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText color="textSecondary" isCentered style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

export function ErrorState({onRetry}: {onRetry: () => void}): ReactElement {
  return (
    <EmptyState
      icon="alert-circle"
      title="This didn’t load"
      message="Nothing has been lost. Please try again."
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
  ring: {padding: 18, borderRadius: radii.pill},
  disc: {width: 96, height: 96, borderRadius: 48, alignItems: 'center', justifyContent: 'center'},
  text: {maxWidth: 300},
  actions: {width: '100%', maxWidth: 360, marginTop: spacing.xs},
});
