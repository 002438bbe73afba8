import {useIsFocused} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';

/** Screens stay mounted under others, so only the focused one may style the status bar. */
export function FocusedStatusBar({style}: {style: 'light' | 'dark'}): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
