export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail server did not take the mail. */
  send(mail: Mail): Promise<void>;
}
