import type { PushHandler, PushMessage, PushService, PushSubject, Reminder } from '@/services/pushService';

interface PushScript {
  permission?: 'undetermined' | 'granted' | 'denied';
  /** How the user answers the permission prompt. */
  promptAnswer?: 'granted' | 'denied';
  /** The notification whose tap launched the app. */
  launchSubject?: PushSubject;
}

/** Records what the app shows and schedules, and delivers the notifications and taps that a script gives it. */
export class FakePushService implements PushService {
  isRegistered = false;
  promptCount = 0;
  messages: PushMessage[] = [];
  reminders: Reminder[] = [];
  private permission: PushScript['permission'];
  private readonly handlers = new Set<PushHandler>();

  constructor(private readonly script: PushScript = {}) {
    this.permission = script.permission ?? 'undetermined';
  }

  async register({ shouldPrompt } = { shouldPrompt: true }) {
    if (shouldPrompt && this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.script.promptAnswer ?? 'granted';
    }
    this.isRegistered = this.permission === 'granted';
    return this.isRegistered;
  }

  onReceive(handler: PushHandler) {
    this.handlers.add(handler);
    if (this.script.launchSubject) handler(this.script.launchSubject, 'tapped');
    return () => void this.handlers.delete(handler);
  }

  async unregister() {
    this.isRegistered = false;
    this.messages = [];
    this.reminders = [];
  }

  async showMessage(message: PushMessage) {
    this.messages.push(message);
    this.handlers.forEach((handler) => handler(message, 'delivered'));
  }

  async replaceReminders(reminders: Reminder[]) {
    this.reminders = reminders.filter(({ deliverAtMs }) => deliverAtMs > Date.now());
  }

  tapMessage(subject: PushSubject) {
    this.handlers.forEach((handler) => handler(subject, 'tapped'));
  }
}
