import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '@/context/theme';
import {type ColorName, getTint} from '@/styles/colors';
import {MIN_TOUCH_SIZE, radii, spacing} from '@/styles/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorName;
  action?: {label: string; onPress: () => void};
  onDismiss?: () => void;
}

/** An inline message that stays until its cause is gone. */
export function Notice({
  icon,
  title,
  message,
  color = 'primary',
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Row
      role={color === 'error' ? 'alert' : undefined}
      gap="none"
      style={[styles.notice, {backgroundColor: getTint(colors[color])}]}
    >
      <Icon name={icon} color={color} />
      <Row gap="none" isFlexible isWrapping>
        <Column gap="none" style={styles.text}>
          <AppText variant="detailStrong">{title}</AppText>
          {message && (
            <AppText variant="detail" color="textSecondary">
              {message}
            </AppText>
          )}
        </Column>
        {action && (
          <Button label={action.label} variant="text" isCompact onPress={action.onPress} />
        )}
      </Row>
      {onDismiss && <IconButton label={`Dismiss: ${title}`} icon="close" onPress={onDismiss} />}
    </Row>
  );
}

export function OfflineNotice({
  message,
  onRetry,
}: {
  message: string;
  onRetry?: () => void;
}): ReactElement {
  return (
    <Notice
      icon="cloud-offline"
      color="word"
      title="You're offline"
      message={message}
      action={onRetry && {label: 'Retry', onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({
  notice: {minHeight: MIN_TOUCH_SIZE, paddingLeft: 14, borderRadius: radii.input},
  // A wide action, as under large text, wraps below the text instead of squeezing it.
  text: {flexGrow: 1, flexBasis: '55%', padding: spacing.md},
});
