import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {BadgeButton} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {IconTile} from '@/components/ui/IconTile';
import {Row} from '@/components/ui/Layout';
import {Touchable} from '@/components/ui/Touchable';
import {useTheme} from '@/context/theme';
import type {MediaItem} from '@/features/media/mediaRepository';
import {MIN_TOUCH_SIZE, radii, spacing} from '@/styles/tokens';
import {TranscriptButton} from '../transcription/TranscriptButton';
import {TranscriptionStatus} from '../transcription/TranscriptionStatus';
import {Scrubber} from './Scrubber';
import {useClipPlayback} from './useClipPlayback';

interface ClipCardProps {
  clip: MediaItem;
  /** Names the clip in its controls' labels, such as "recording 2". */
  name: string;
  onDelete: () => void;
}

export function ClipCard({clip, name, onDelete}: ClipCardProps): ReactElement {
  const {colors} = useTheme();
  const playback = useClipPlayback(clip);
  const isPlayable = clip.uri !== null && !playback.hasError;

  return (
    <Card style={styles.card}>
      {isPlayable ? (
        <Row gap="md">
          <Touchable
            label={`${playback.isPlaying ? 'Pause' : 'Play'} ${name}`}
            onPress={() => playback.togglePlayback()}
            style={[styles.playButton, {backgroundColor: colors.primary}]}
          >
            <Icon name={playback.isPlaying ? 'pause' : 'play'} color="onPrimary" />
          </Touchable>
          <Scrubber label={`Position in ${name}`} waveform={clip.waveform} playback={playback} />
        </Row>
      ) : (
        <Row gap="md">
          <IconTile icon="mic-off" color="textSecondary" size={MIN_TOUCH_SIZE} isRound />
          <AppText variant="detail" color="textSecondary">
            {clip.uri
              ? 'This recording can’t be played.'
              : 'This recording isn’t on this phone. Restoring a backup brings it back.'}
          </AppText>
        </Row>
      )}
      <Row gap="none" isWrapping style={styles.actions}>
        <View style={styles.transcriptAction}>
          <TranscriptButton clip={clip} />
        </View>
        {isPlayable && (
          <BadgeButton
            label={`Speed of ${name}: ${playback.rate}×`}
            text={`${playback.rate}×`}
            icon="speedometer-outline"
            onPress={playback.cycleRate}
          />
        )}
        <IconButton label={`Delete ${name}`} icon="trash-outline" onPress={onDelete} />
      </Row>
      <TranscriptionStatus clip={clip} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md, gap: spacing.sm},
  playButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  actions: {marginTop: -spacing.xs, marginRight: -spacing.sm, marginBottom: -spacing.xs},
  transcriptAction: {flexGrow: 1, alignItems: 'flex-start'},
});
