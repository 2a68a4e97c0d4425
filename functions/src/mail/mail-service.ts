export interface MailService {
  /** `body` is plain text. Rejects when the mail was not handed over. */
  send(to: string, subject: string, body: string): Promise<void>;
}
