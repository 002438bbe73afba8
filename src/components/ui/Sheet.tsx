import {type ReactElement, type ReactNode, useEffect} from 'react';
import {type GestureResponderEvent, ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '@/context/theme';
import {contentColumn, radii, spacing, TRANSITION_MS} from '@/styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {Overlay} from './Overlay';
import {useBottomPadding} from './Screen';

const ENTRY_OFFSET = 320;
const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  isTitleHidden?: boolean;
  onClose: () => void;
  /** Pinned below the title. */
  header?: ReactNode;
  /** A new value remounts the content, which scrolls it back to the top. */
  contentKey?: string;
  /** Pinned above the keyboard. */
  footer?: ReactNode;
  /** Takes the maximum height, for content whose size changes as the user types. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** Open while mounted: render it as `{isOpen && <Sheet />}`. */
export function Sheet({
  title,
  isTitleHidden,
  onClose,
  header,
  contentKey,
  footer,
  isFullHeight,
  children,
}: SheetProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const offset = useSharedValue(ENTRY_OFFSET);
  const dragStartY = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));

  useEffect(() => offset.set(withTiming(0, {duration: TRANSITION_MS})), [offset]);

  function handleDragMove({nativeEvent}: GestureResponderEvent): void {
    offset.set(Math.max(0, nativeEvent.pageY - dragStartY.get()));
  }

  function handleDragEnd(): void {
    if (offset.get() > DISMISS_DRAG_DISTANCE) onClose();
    offset.set(withTiming(0, {duration: TRANSITION_MS}));
  }

  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.container, {paddingTop: insets.top}]}>
        <Animated.View
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            {backgroundColor: colors.card, paddingBottom},
            offsetStyle,
          ]}
        >
          <View
            style={contentColumn}
            onStartShouldSetResponder={() => true}
            onResponderGrant={({nativeEvent}) => dragStartY.set(nativeEvent.pageY)}
            onResponderMove={handleDragMove}
            onResponderRelease={handleDragEnd}
          >
            <View style={[styles.handle, {backgroundColor: colors.textTertiary}]} />
            {!isTitleHidden && (
              <Row isSpaceBetween style={styles.titleRow}>
                <AppText role="heading" variant="sectionTitle">
                  {title}
                </AppText>
                <IconButton label="Close sheet" icon="close" onPress={onClose} />
              </Row>
            )}
          </View>
          {header && <Column style={[contentColumn, styles.header]}>{header}</Column>}
          <ScrollView
            key={contentKey}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentColumn, styles.content]}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={[contentColumn, styles.footer]}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {maxHeight: '90%', borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet},
  fullHeight: {flex: 1},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    opacity: 0.5,
  },
  titleRow: {marginRight: -spacing.md},
  content: {gap: spacing.md, paddingVertical: spacing.sm},
  header: {paddingBottom: spacing.sm},
  footer: {paddingTop: spacing.sm},
});
