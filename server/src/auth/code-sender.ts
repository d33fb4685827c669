import { createTransport } from 'nodemailer';

export const CODE_LIFETIME_MINUTES = 10;

export interface CodeSender {
  send(email: string, code: string): Promise<void>;
}

export function createSmtpCodeSender(smtpUrl: string, from: string): CodeSender {
  const transport = createTransport(smtpUrl);
  return {
    async send(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: 'Your Lotlap sign-in code',
        text: `Your Lotlap code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
      });
    },
  };
}
