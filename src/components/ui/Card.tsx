import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useTheme} from '@/context/theme';
import {radii, spacing} from '@/styles/tokens';
import {Touchable} from './Touchable';

type CardProps = {
  children: ReactNode;
  isFeatured?: boolean;
  style?: StyleProp<ViewStyle>;
} & ({onPress: () => void; label: string} | {onPress?: undefined; label?: undefined});

export function Card({children, isFeatured, style, onPress, label}: CardProps): ReactElement {
  const {colors} = useTheme();
  const cardStyle = [
    styles.card,
    {backgroundColor: colors.card, borderColor: colors.border},
    isFeatured && {borderRadius: radii.featured, borderColor: `${colors.primary}66`},
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 1, borderRadius: radii.card, padding: spacing.lg, gap: spacing.sm},
});
