export interface PushSubject {
  /** The route that a tap opens. */
  path: string;
  /** The inbox row that a tap marks as read. A reminder has none. */
  notificationId?: string;
}

export interface PushMessage extends PushSubject {
  title: string;
  body: string;
}

export interface Reminder extends PushMessage {
  deliverAtMs: number;
}

export type PushHandler = (subject: PushSubject, action: 'delivered' | 'tapped') => void;

export interface PushService {
  /** Resolves with false, and registers nothing, without permission. Asks for it once, unless `shouldPrompt` is false. */
  register(options?: { shouldPrompt: boolean }): Promise<boolean>;
  /** Calls `handler` for each delivery and tap, including the tap that launched the app. Returns the unsubscriber. */
  onReceive(handler: PushHandler): () => void;
  /** Cancels the reminders and removes the delivered notifications. */
  unregister(): Promise<void>;
  showMessage(message: PushMessage): Promise<void>;
  /** Cancels the scheduled reminders, and schedules those of `reminders` that are not yet due. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}
