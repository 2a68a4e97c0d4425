export interface Alarm {
  /** Calls the cook back at `at` if they have left the app. Returns a way to call it off. */
  remindAt(at: Date, message: { title: string; body: string }): () => void;
  /** Sounds in the open app. Returns a way to stop it. */
  ring(): () => void;
}
