import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Column, Row} from '@/components/ui/Layout';
import {useTheme} from '@/context/theme';
import {getTint} from '@/styles/colors';

const AVATAR_COLORS = ['vision', 'word', 'dream', 'scripture', 'needsPrayer', 'primary'] as const;
const AVATAR_SIZE = 36;
// On a narrow phone or with large text, `trailing` wraps below the name instead of squeezing it.
const MIN_NAME_WIDTH = 112;

function Avatar({name}: {name: string}): ReactElement {
  const {colors} = useTheme();
  const characters = [...name];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const color = AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? 'primary';
  return (
    <View aria-hidden style={[styles.avatar, {backgroundColor: getTint(colors[color])}]}>
      <AppText variant="detailStrong" color={color} maxFontSizeMultiplier={1.2}>
        {characters[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

interface BylineProps {
  name: string;
  detail?: ReactNode;
  trailing?: ReactNode;
}

/** A person's initial and name, with one line of detail. */
export function Byline({name, detail, trailing}: BylineProps): ReactElement {
  return (
    <Row isWrapping>
      <Avatar name={name} />
      <Column gap="none" isFlexible style={{minWidth: MIN_NAME_WIDTH}}>
        <AppText variant="detailStrong" numberOfLines={1}>
          {name}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
