import type {
  RecorderState,
  RecordingOptions,
  RecordingStartOptions,
  RecordingStatus,
} from 'expo-audio';
import {writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {createTemporaryFile} from '../temporaryFiles';

type StatusListener = (status: RecordingStatus) => void;

/**
 * expo-audio's recorder, after its Swift and Kotlin source: the duration is 0 after a stop, and the
 * file is unreadable until then. Time passes only through `advanceTime`.
 */
export class FakeRecorder {
  uri = '';
  options?: RecordingOptions;
  meteringDb = -20;
  private state: 'idle' | 'prepared' | 'recording' | 'paused' | 'released' = 'idle';
  private durationSec = 0;
  private nativeTimerSec = Infinity;
  private readonly listeners = new Set<StatusListener>();

  constructor(private readonly assertCanPrepare?: () => void) {}

  get isRecording(): boolean {
    return this.state === 'recording';
  }

  addListener(_eventName: string, listener: StatusListener): void {
    this.listeners.add(listener);
  }

  async prepareToRecordAsync(options?: RecordingOptions): Promise<void> {
    this.assertCanPrepare?.();
    this.options = options;
    this.uri = createTemporaryFile('', 'recording.m4a');
    this.state = 'prepared';
  }

  record(options?: RecordingStartOptions): void {
    if (this.state === 'idle') return;
    this.nativeTimerSec = options?.forDuration ?? Infinity;
    this.state = 'recording';
  }

  pause(): void {
    this.state = 'paused';
  }

  async stop(): Promise<void> {
    if (this.state === 'released') throw new Error('recorder was released');
    writeFileSync(fileURLToPath(this.uri), `audio of ${this.durationSec} s`);
    this.finish(this.uri);
  }

  getStatus(): RecorderState {
    return {
      canRecord: this.state !== 'idle',
      isRecording: this.isRecording,
      durationMillis: this.durationSec * 1000,
      metering: this.meteringDb,
      mediaServicesDidReset: false,
      url: this.uri,
    };
  }

  release(): void {
    this.state = 'released';
    this.listeners.clear();
  }

  /** The native timer counts paused time too. */
  advanceTime(elapsedSec: number): void {
    if (this.isRecording) this.durationSec += Math.min(elapsedSec, this.nativeTimerSec);
    this.nativeTimerSec -= elapsedSec;
    if (this.nativeTimerSec <= 0) void this.stop();
  }

  /** Ends the recording as an encoder error does. */
  fail(): void {
    this.finish(null);
    this.state = 'released';
  }

  private finish(url: string | null): void {
    this.state = 'idle';
    this.durationSec = 0;
    const status = {id: 'recorder', isFinished: true, hasError: !url, error: null, url};
    this.listeners.forEach((listener) => listener(status));
  }
}
