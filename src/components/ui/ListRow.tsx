import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '@/styles/colors';
import {spacing} from '@/styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  /** Makes the row a choice; `isChecked` is its state. */
  role?: 'radio' | 'checkbox';
  isChecked?: boolean;
}

function getDefaultTrailingIcon({role, isChecked}: ListRowProps): IconName {
  if (role === 'radio') return isChecked ? 'checkmark-circle' : 'ellipse-outline';
  if (role === 'checkbox') return isChecked ? 'checkbox' : 'square-outline';
  return 'chevron-forward';
}

/** A row of a settings group, menu or picker. */
export function ListRow(props: ListRowProps): ReactElement {
  const {title, subtitle, icon, color = 'primary', onPress, trailing, role, isChecked} = props;
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} color={color} size={36} />}
      <Column gap="none" isFlexible>
        <AppText variant="bodyStrong" color={color === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon
          name={getDefaultTrailingIcon(props)}
          size={role ? 24 : 18}
          color={isChecked ? 'primary' : 'textTertiary'}
        />
      ) : (
        trailing
      )}
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      role={role}
      aria-checked={role && Boolean(isChecked)}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({row: {minHeight: 56, paddingVertical: spacing.sm}});
