import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '@/context/theme';
import {MIN_TOUCH_SIZE, radii} from '@/styles/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: readonly {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const {colors} = useTheme();
  return (
    <View role="tablist" style={[styles.track, {backgroundColor: colors.inset}]}>
      {segments.map(({value, label}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && {backgroundColor: colors.card}]}
          >
            <AppText
              variant="detailStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: 3, borderRadius: radii.input},
  segment: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: 11},
});
