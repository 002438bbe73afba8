import {type ReactElement, useEffect, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {create} from 'zustand';
import {useTheme} from '@/context/theme';
import {hideToast, useToastStore} from '@/context/toast';
import {contentColumn, radii, spacing} from '@/styles/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import {Row} from './Layout';

const TOAST_DURATION_MS = 3_000;
const LONG_TOAST_DURATION_MS = 6_000;

const useHostIds = create<string[]>(() => []);

/** Each native window needs its own host; the one mounted last is on top and shows the toast. */
function useIsTopHost(): boolean {
  const hostId = useId();
  useEffect(() => {
    useHostIds.setState((hostIds) => [...hostIds, hostId], true);
    return () => useHostIds.setState((hostIds) => hostIds.filter((id) => id !== hostId), true);
  }, [hostId]);
  return useHostIds((hostIds) => hostIds.at(-1) === hostId);
}

export function ToastHost(): ReactElement | null {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isTopHost = useIsTopHost();
  const toast = useToastStore((state) => (isTopHost ? state.toast : null));

  useEffect(() => {
    if (!toast) return;
    const needsMoreTime = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(hideToast, needsMoreTime ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const {message, tone, action} = toast;
  // The offset leaves the header's buttons reachable.
  return (
    <View style={[styles.host, {top: insets.top + 56}]}>
      <View style={[contentColumn, styles.passThrough]}>
        <Row
          role="status"
          gap="md"
          style={[
            styles.toast,
            {
              backgroundColor: colors.card,
              borderColor: colors.border,
              pointerEvents: action ? 'auto' : 'none',
            },
          ]}
        >
          {tone === 'error' ? (
            <Icon name="alert-circle" color="error" />
          ) : (
            <Icon name="checkmark-circle" color="fulfilled" />
          )}
          <AppText variant="detailStrong" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Button
              label={action.label}
              variant="text"
              isCompact
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none'},
  passThrough: {pointerEvents: 'box-none'},
  toast: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: '0 8px 24px #0a081c40',
  },
  message: {flex: 1, paddingVertical: spacing.lg, paddingRight: spacing.sm},
});
