import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '@/context/theme';
import {LOGO_PATH} from '@/styles/logoPaths';

export function AppLogo({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={LOGO_PATH} fill={colors.accent} />
    </Svg>
  );
}
