import { useState } from 'react';

import { network } from '../standIns/network';

interface Mail {
  to: string;
  subject: string;
  body: string;
}

/** Shows what the dev server's SMTP stand-in has received, newest first. */
export function Mailbox() {
  const [mails, setMails] = useState<Mail[]>();

  async function loadMails(): Promise<void> {
    const response = await fetch(`${network.apiUrl}/dev/mail`);
    setMails(await response.json());
  }

  return (
    <section>
      <h2>Mailbox</h2>
      <button onClick={loadMails}>Check mail</button>
      {mails?.length === 0 && <p>No mail yet.</p>}
      <ul>
        {mails?.map(({ to, subject, body }, index) => (
          <li key={mails.length - index}>
            <details open={index === 0}>
              <summary>
                {subject} ({to})
              </summary>
              <p style={{ whiteSpace: 'pre-wrap' }}>{body}</p>
            </details>
          </li>
        ))}
      </ul>
    </section>
  );
}
