export interface Connectivity {
  /** False only when the phone certainly has no network; otherwise a call is worth trying. */
  isOnline(): boolean;
  subscribe(listener: () => void): () => void;
}
