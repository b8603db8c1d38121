import type { Alert } from '@pestwatch/contract';

export type Unsubscribe = () => void;

/** Gets the alerts that arrived together, newest first. If it rejects, they are offered again. */
export type MessageHandler = (alerts: Alert[]) => Promise<void>;

/** Gets the data of the notification that was tapped. */
export type OpenHandler = (data: Record<string, string>) => void;

/** How alerts reach this device. A push vendor would be a second implementation. */
export interface PushChannel {
  /** The token that names this device. */
  register(): Promise<string>;
  onMessage(handler: MessageHandler): Unsubscribe;
  onOpen(handler: OpenHandler): Unsubscribe;
}
