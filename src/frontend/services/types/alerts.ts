/** What a tap on the notification opens. */
export type AlertTarget = { kind: 'task' | 'habit'; id: string } | { kind: 'focus' };

export interface PlannedAlert {
  id: string;
  at: number;
  title: string;
  body: string;
  channel: 'timer' | 'reminders';
  target: AlertTarget;
}

export type AlertPermission = 'granted' | 'askable' | 'denied';

/** Local notifications. */
export interface Alerts {
  permission(): Promise<AlertPermission>;
  ask(): Promise<AlertPermission>;
  pending(): Promise<PlannedAlert[]>;
  /** Replaces a pending alert with the same id. */
  schedule(alert: PlannedAlert): Promise<void>;
  withdraw(id: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(listener: (target: AlertTarget) => void): () => void;
}
