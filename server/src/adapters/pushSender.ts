export interface PushSender {
  send(userIds: string[], title: string, body: string): Promise<void>;
}
