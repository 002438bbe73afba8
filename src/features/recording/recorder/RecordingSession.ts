import type {AudioRecorder, RecordingStatus} from 'expo-audio';
import pTimeout from 'p-timeout';
import {createStore} from 'zustand';
import type {Clock} from '@/lib/services';
import {convertToLevel, createWaveform} from '../waveformLevels';

const POLL_INTERVAL_MS = 100;
const FINISH_EVENT_TIMEOUT_MS = 1_000;
/** A native timer and the polled duration disagree by at most this. */
const CAP_TOLERANCE_SEC = 1;
const LIVE_LEVEL_COUNT = 120;
/** Android reports no call. It feeds the recorder zeros, which a live microphone does not. */
const DIGITAL_SILENCE_DB = -160;
const MAX_DIGITAL_SILENCE_SEC = 10;

export type StopReason = 'user' | 'discard' | 'cap' | 'interruption' | 'background';

interface SessionState {
  phase: 'starting' | 'recording' | 'paused' | 'stopping';
  durationSec: number;
  /** The most recent levels, oldest first. */
  liveLevels: number[];
  /** Whether the system pauses this recording when the app leaves the foreground. */
  isForegroundOnly: boolean;
}

export interface SessionResult {
  stopReason: StopReason;
  /** Null when the recorder did not confirm that it completed the file. */
  uri: string | null;
  durationSec: number;
  waveform: number[];
}

interface SessionOptions {
  maxDurationSec: number;
  clock: Clock;
  isAndroid: boolean;
  /** Must keep firing in the background. Returns the function that stops it. */
  startInterval: (callback: () => void, intervalMs: number) => () => void;
}

/** Runs one recording on a prepared recorder, and notices every way in which it can end. */
export class RecordingSession {
  readonly store = createStore<SessionState>(() => ({
    phase: 'starting',
    durationSec: 0,
    liveLevels: [],
    isForegroundOnly: false,
  }));
  private readonly levels: number[] = [];
  private lastPollTime = 0;
  private lastSignalSec = 0;
  private isInBackground = false;
  private finishStatus: RecordingStatus | null = null;
  private resolveStop?: (reason: StopReason) => void;

  constructor(
    private readonly recorder: AudioRecorder,
    private readonly options: SessionOptions,
  ) {}

  /** Resolves once the recording has ended and its file is closed. */
  async record(mode: Pick<SessionState, 'isForegroundOnly'>): Promise<SessionResult> {
    if (this.store.getState().phase === 'stopping') return this.createResult('discard');
    const stopRequest = new Promise<StopReason>((resolve) => (this.resolveStop = resolve));
    // The listener is released with the recorder.
    const finishEvent = new Promise<void>((resolve) => {
      this.recorder.addListener('recordingStatusUpdate', (status) => {
        if (!status.isFinished) return;
        this.finishStatus = status;
        this.stop('interruption');
        resolve();
      });
    });

    this.store.setState(mode);
    this.resume();
    const stopPolling = this.options.startInterval(() => this.pollRecorder(), POLL_INTERVAL_MS);
    const stopReason = await stopRequest;
    stopPolling();

    if (!this.finishStatus?.url) await this.closeFile(finishEvent);
    return this.createResult(stopReason);
  }

  pause(): void {
    this.pollRecorder();
    if (this.store.getState().phase !== 'recording' || !this.recorder.isRecording) return;
    this.recorder.pause();
    if (this.options.isAndroid) this.cancelNativeTimer();
    this.store.setState({phase: 'paused'});
  }

  resume(): void {
    const {phase, durationSec} = this.store.getState();
    if (phase === 'recording' || phase === 'stopping') return;
    const {maxDurationSec, clock, isAndroid} = this.options;
    // The native timer holds the cap even if Android stalls JavaScript in the background.
    this.recorder.record(isAndroid ? {forDuration: maxDurationSec - durationSec} : undefined);
    this.lastPollTime = clock.getTime();
    this.store.setState({phase: 'recording'});
  }

  setIsInBackground(isInBackground: boolean): void {
    this.isInBackground = isInBackground;
    const {phase, isForegroundOnly} = this.store.getState();
    // The system may kill an app whose recorder is paused, and an unclosed file is unreadable.
    if (isInBackground && (isForegroundOnly || phase === 'paused')) this.stop('background');
  }

  /** The first call decides the reason. */
  stop(reason: StopReason): void {
    const {phase, durationSec} = this.store.getState();
    if (phase === 'stopping') return;
    const {maxDurationSec, clock} = this.options;
    // A recorder that has stopped by itself reports a duration of 0.
    const unpolledSec = phase === 'recording' ? (clock.getTime() - this.lastPollTime) / 1000 : 0;
    const totalSec = Math.min(maxDurationSec, durationSec + Math.max(0, unpolledSec));
    const isAtCap = reason === 'interruption' && totalSec >= maxDurationSec - CAP_TOLERANCE_SEC;
    this.store.setState({phase: 'stopping', durationSec: totalSec});
    this.resolveStop?.(isAtCap ? 'cap' : reason);
  }

  /** The timer counts paused time, and only a `record` without `forDuration` cancels it. */
  private cancelNativeTimer(): void {
    this.recorder.record();
    this.recorder.pause();
  }

  private pollRecorder(): void {
    const {phase} = this.store.getState();
    // After a call, iOS resumes even a recorder that the user had paused.
    if (phase === 'paused' && this.recorder.isRecording) this.recorder.pause();
    if (phase !== 'recording') return;

    const {canRecord, durationMillis, metering} = this.recorder.getStatus();
    // The recorder has stopped by itself, and its finish event follows.
    if (!canRecord) return;
    this.lastPollTime = this.options.clock.getTime();
    // iOS pauses the recorder for a call and sends no event.
    if (!this.recorder.isRecording) return this.stop('interruption');
    this.addSample(durationMillis / 1000, metering);
  }

  private addSample(durationSec: number, meteringDb: number | undefined): void {
    const {maxDurationSec, isAndroid} = this.options;
    this.levels.push(convertToLevel(meteringDb));
    this.store.setState({durationSec});
    // In the background, Android queues every view update until the app returns.
    if (!this.isInBackground)
      this.store.setState({liveLevels: this.levels.slice(-LIVE_LEVEL_COUNT)});
    if (meteringDb !== DIGITAL_SILENCE_DB) this.lastSignalSec = durationSec;

    if (durationSec >= maxDurationSec) this.stop('cap');
    else if (isAndroid && durationSec - this.lastSignalSec >= MAX_DIGITAL_SILENCE_SEC)
      this.stop('interruption');
  }

  private async closeFile(finishEvent: Promise<void>): Promise<void> {
    try {
      await this.recorder.stop();
      // Only the event tells whether stopping worked, and iOS may send none after an interruption.
      await pTimeout(finishEvent, {milliseconds: FINISH_EVENT_TIMEOUT_MS, message: false});
    } catch {
      // The recorder has failed or was released. With no finish event, the result's `uri` is null.
    }
  }

  private createResult(stopReason: StopReason): SessionResult {
    return {
      stopReason,
      uri: this.finishStatus?.url ?? null,
      durationSec: this.store.getState().durationSec,
      waveform: createWaveform(this.levels),
    };
  }
}
