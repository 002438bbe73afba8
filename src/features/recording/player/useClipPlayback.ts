import {useAudioPlayer, useAudioPlayerStatus} from 'expo-audio';
import {useIsFocused} from 'expo-router';
import {useEffect, useId, useState} from 'react';
import {create} from 'zustand';
import {useAction} from '@/context/useAction';
import type {MediaItem} from '@/features/media/mediaRepository';
import {keepScreenAwake} from '@/lib/device/keepScreenAwake';
import {useAppStateChange} from '@/lib/device/useAppStateChange';
import {setPlaybackMode} from '../audioMode';

const PLAYBACK_RATES = [1, 1.5, 2];
// Without keepAudioSessionActive, pausing a player on iOS also deactivates a starting recorder.
const PLAYER_OPTIONS = {updateInterval: 100, keepAudioSessionActive: true};
const FAILURE_MESSAGE = 'This recording couldn’t be played.';

const useActivePlayerId = create<string | null>(() => null);

export function pauseAllClips(): void {
  useActivePlayerId.setState(null);
}

export interface ClipPlayback {
  isPlaying: boolean;
  hasError: boolean;
  positionSec: number;
  durationSec: number;
  rate: number;
  togglePlayback: () => void;
  seekTo: (positionSec: number) => void;
  cycleRate: () => void;
}

/** Plays one clip, and pauses it when another clip starts or its screen is covered. */
export function useClipPlayback(clip: MediaItem): ClipPlayback {
  const playerId = useId();
  const player = useAudioPlayer(clip.uri, PLAYER_OPTIONS);
  const status = useAudioPlayerStatus(player);
  const isActive = useActivePlayerId((activeId) => activeId === playerId);
  const isFocused = useIsFocused();
  const [rate, setRate] = useState(1);
  const [hasError, setHasError] = useState(false);

  useEffect(() => {
    if (!isActive || !isFocused) player.pause();
  }, [player, isActive, isFocused]);

  // expo-audio resumes on foreground, which would play the journal aloud behind the app lock.
  useAppStateChange(() => player.pause());
  useEffect(() => (status.playing ? keepScreenAwake() : undefined), [status.playing]);

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', ({didJustFinish, error}) => {
      if (error) setHasError(true);
      if (!didJustFinish) return;
      // Android would keep playing from the new position.
      player.pause();
      void player.seekTo(0);
    });
    return () => subscription.remove();
  }, [player]);

  const toggle = useAction(async () => {
    if (status.playing) return player.pause();
    useActivePlayerId.setState(playerId);
    await setPlaybackMode();
    player.play();
  }, FAILURE_MESSAGE);

  const seek = useAction((positionSec: number) => player.seekTo(positionSec), FAILURE_MESSAGE);

  function cycleRate(): void {
    const nextRate = PLAYBACK_RATES.find((other) => other > rate) ?? 1;
    player.setPlaybackRate(nextRate, 'high');
    setRate(nextRate);
  }

  return {
    isPlaying: status.playing,
    hasError,
    positionSec: status.currentTime,
    durationSec: clip.durationSec || status.duration,
    rate,
    togglePlayback: toggle.run,
    seekTo: seek.run,
    cycleRate,
  };
}
