import {createContext, type ReactElement, type ReactNode, use} from 'react';
import {StyleSheet, View} from 'react-native';

/** What to show in place of all content, such as the lock screen. Null shows the content. */
export const WindowCoverContext = createContext<ReactElement | null>(null);

/** Wraps the content of each native window. Covered content stays mounted and keeps its state. */
export function CoverableWindow({children}: {children: ReactNode}): ReactElement {
  const cover = use(WindowCoverContext);
  return (
    <View style={styles.content}>
      <View
        collapsable={false}
        aria-hidden={cover !== null}
        style={[styles.content, cover !== null && styles.covered]}
      >
        {children}
      </View>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  covered: {opacity: 0, pointerEvents: 'none'},
});
