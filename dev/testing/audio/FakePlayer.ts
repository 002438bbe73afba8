import type {AudioStatus} from 'expo-audio';
import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

type StatusListener = (status: Partial<AudioStatus>) => void;

/** expo-audio's player with no sound. As with an unfinished m4a file, an empty file fails to load. */
export class FakePlayer {
  currentStatus: Partial<AudioStatus> = {playing: false, currentTime: 0, duration: 0};
  private readonly listeners = new Set<StatusListener>();

  addListener(_eventName: string, listener: StatusListener): {remove: () => void} {
    this.listeners.add(listener);
    return {remove: () => void this.listeners.delete(listener)};
  }

  load(uri: string | null): void {
    if (!uri) return;
    const isEmpty = readFileSync(fileURLToPath(uri)).length === 0;
    this.updateStatus(isEmpty ? {error: 'file has no index'} : {isLoaded: true});
  }

  play(): void {
    this.updateStatus({playing: true});
  }

  pause(): void {
    if (this.currentStatus.playing) this.updateStatus({playing: false});
  }

  async seekTo(currentTime: number): Promise<void> {
    this.updateStatus({currentTime});
  }

  setPlaybackRate(playbackRate: number): void {
    this.updateStatus({playbackRate});
  }

  remove(): void {
    this.listeners.clear();
  }

  release(): void {
    this.remove();
  }

  private updateStatus(changes: Partial<AudioStatus>): void {
    this.currentStatus = {...this.currentStatus, ...changes};
    this.listeners.forEach((listener) => listener(this.currentStatus));
  }
}
