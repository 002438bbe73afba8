import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon, type IconName} from '@/components/ui/Icon';
import {IconTile} from '@/components/ui/IconTile';
import {Column, Row} from '@/components/ui/Layout';
import {Touchable} from '@/components/ui/Touchable';
import {useTheme} from '@/context/theme';
import type {ColorName} from '@/styles/colors';
import {MIN_TOUCH_SIZE, spacing} from '@/styles/tokens';

const MARKER_SIZE = 32;
const MARKER_MARGIN = (MIN_TOUCH_SIZE - MARKER_SIZE) / 2;

interface TimelineRowProps {
  icon: IconName;
  color: ColorName;
  title: string;
  dateText: string;
  isLast?: boolean;
  /** Makes the heading a button. With `isExpanded` it is a disclosure, otherwise it opens options. */
  action?: {label: string; onPress: () => void; isExpanded?: boolean};
  children?: ReactNode;
}

function getActionIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'ellipsis-horizontal';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

export function TimelineRow({
  icon,
  color,
  title,
  dateText,
  isLast,
  action,
  children,
}: TimelineRowProps): ReactElement {
  const {colors} = useTheme();
  const heading = (
    <Row style={styles.heading}>
      <AppText variant="detailStrong" style={styles.title}>
        {title}
      </AppText>
      <AppText
        variant="captionStrong"
        color="textTertiary"
        maxFontSizeMultiplier={1.3}
        style={styles.date}
      >
        {dateText}
      </AppText>
      <View style={styles.actionIcon}>
        {action && <Icon name={getActionIcon(action.isExpanded)} size={16} color="textTertiary" />}
      </View>
    </Row>
  );

  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.markerColumn}>
        <IconTile icon={icon} color={color} size={MARKER_SIZE} isRound />
        {!isLast && <View style={[styles.connector, {backgroundColor: colors.border}]} />}
      </View>
      <Column gap="none" isFlexible>
        {action ? (
          <Touchable
            label={action.label}
            aria-expanded={action.isExpanded}
            onPress={action.onPress}
          >
            {heading}
          </Touchable>
        ) : (
          heading
        )}
        {children ? <View style={styles.content}>{children}</View> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  markerColumn: {alignItems: 'center', paddingTop: MARKER_MARGIN},
  // The negative margin extends the line to the next row's marker.
  connector: {flex: 1, width: 2, marginBottom: -MARKER_MARGIN},
  heading: {minHeight: MIN_TOUCH_SIZE},
  title: {flex: 1},
  date: {maxWidth: '50%', textAlign: 'right'},
  actionIcon: {width: 16},
  content: {marginTop: -spacing.sm, paddingBottom: spacing.sm, pointerEvents: 'box-none'},
});
