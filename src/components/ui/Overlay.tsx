import {useIsFocused} from 'expo-router';
import {type ReactElement, type ReactNode, use, useEffect} from 'react';
import {BackHandler, Keyboard, Modal, Platform, Pressable, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {FullWindowOverlay} from 'react-native-screens';
import {useTheme} from '@/context/theme';
import {ToastHost} from './ToastHost';
import {CoverableWindow, WindowCoverContext} from './WindowCover';

interface OverlayProps {
  label: string;
  /** Called for a tap on the scrim, Android's Back and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer over the whole window. It is hidden while another screen covers its own. On iOS it
 * also covers a system picker or share sheet, so unmount it for as long as one is open.
 */
export function Overlay({label, onClose, children}: OverlayProps): ReactElement | null {
  const {colors} = useTheme();
  const isFocused = useIsFocused();
  const isCovered = use(WindowCoverContext) !== null;
  useEffect(() => Keyboard.dismiss(), []);
  if (!isFocused) return null;

  const content = (
    <CoverableWindow>
      <KeyboardAvoidingView
        behavior="padding"
        style={styles.content}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
        />
        {children}
        <ToastHost />
      </KeyboardAvoidingView>
    </CoverableWindow>
  );

  // iOS cannot present one Modal while another is shown or closing; window overlays stack freely.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={isCovered ? BackHandler.exitApp : onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
