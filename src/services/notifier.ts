import type {
  NotificationTarget,
  ScheduledNotification,
} from '../types/notifications';

export interface Notifier {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, and resolves to the answer. */
  askPermission(): Promise<boolean>;
  pending(): Promise<ScheduledNotification[]>;
  /** Replaces a pending one with the same id. Rejects a time that has passed. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Also reports, once, a tap that came before anyone listened. */
  onOpened(listener: (target: NotificationTarget) => void): () => void;
}
