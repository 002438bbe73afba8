import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@/context/theme';
import {type ColorName, getTint} from '@/styles/colors';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  color = 'primary',
  size = 40,
  isRound,
}: IconTileProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : 0.32),
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: getTint(colors[color]),
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}
