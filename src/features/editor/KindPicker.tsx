import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {FieldFooter} from '@/components/ui/FieldFooter';
import {Icon} from '@/components/ui/Icon';
import {Column, Row} from '@/components/ui/Layout';
import {Touchable} from '@/components/ui/Touchable';
import {useTheme} from '@/context/theme';
import {KIND_OPTIONS} from '@/features/entries/entryAppearance';
import {getTint} from '@/styles/colors';
import {radii, spacing} from '@/styles/tokens';

/** Above this, four labels do not fit in one row. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

export function KindPicker(): ReactElement {
  const {colors} = useTheme();
  const {field, fieldState} = useController<EntryFields, 'kind'>({name: 'kind'});
  const isTwoByTwo = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;

  return (
    <Column gap="xs">
      <Row role="radiogroup" aria-label="Kind" isWrapping={isTwoByTwo}>
        {KIND_OPTIONS.map(({value, shortLabel, icon, color}) => {
          const isChecked = value === field.value;
          const tileColors = isChecked
            ? {backgroundColor: getTint(colors[color]), borderColor: colors[color]}
            : {backgroundColor: colors.card, borderColor: colors.border};
          return (
            <Touchable
              key={value}
              role="radio"
              label={shortLabel}
              aria-checked={isChecked}
              onPress={() => field.onChange(value)}
              style={[styles.tile, isTwoByTwo && styles.halfWidth, tileColors]}
            >
              <Icon name={icon} size={22} color={color} />
              <AppText
                variant="captionStrong"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={isTwoByTwo ? 2 : MAX_SINGLE_ROW_FONT_SCALE}
              >
                {shortLabel}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <FieldFooter errorMessage={fieldState.error?.message} length={0} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.input,
  },
  halfWidth: {flexBasis: '40%'},
});
