import escapeHtml from 'escape-html';
import type { ReceivedMail } from '../mailbox';
import { signInCodeIn } from '../sign-in-code';
import { FAULTY_KINDS, TEST_KEY_PASSWORD, TEST_LOGINS, type TestLogin } from '../test-logins';

const MAILS_SHOWN = 30;

function credentialRow(title: string, detail: string, file: string): string {
  return `<li><div><strong>${title}</strong><small>${detail}</small></div>
    <a class="pill" download href="/${file}.cer">.cer</a>
    <a class="pill" download href="/${file}.key">.key</a></li>`;
}

function loginRow([slug, login]: [string, TestLogin]): string {
  const representative = login.representativeTaxId
    ? `, represented by <code>${login.representativeTaxId}</code>`
    : '';
  return credentialRow(
    login.email,
    `${login.name} · <code>${login.taxId}</code>${representative}`,
    `${slug}-good`,
  );
}

function mailRow(mail: ReceivedMail, appUrl: string): string {
  const code = signInCodeIn(mail);
  const link = mail.text.split(/\s+/).findLast(word => word.startsWith(`${appUrl}/`));
  return `<li><details><summary><strong>${escapeHtml(mail.subject)}</strong>
    <small>${escapeHtml(mail.to)}</small></summary><pre>${escapeHtml(mail.text)}</pre></details>
    ${link ? `<a class="pill" target="_blank" href="${escapeHtml(link)}">Open</a>` : ''}
    ${code && !link ? `<code class="pill">${code}</code>` : ''}</li>`;
}

export function mailList(mails: ReceivedMail[], appUrl: string): string {
  if (mails.length === 0) return '<li><small>No mail yet. Ask for a code in the app.</small></li>';
  return mails
    .slice(0, MAILS_SHOWN)
    .map(mail => mailRow(mail, appUrl))
    .join('');
}

export function consolePage(appUrl: string): string {
  const faulty = Object.entries(FAULTY_KINDS).map(([kind, why]) =>
    credentialRow(why, TEST_LOGINS.xochilt.name, `xochilt-${kind}`),
  );
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Lacre sandbox</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/console.css">
<header>
  <div><h1>Lacre sandbox</h1><small>Test authorities: nothing signed here has legal value.</small></div>
  <a class="button" target="_blank" href="${escapeHtml(appUrl)}">Open the app</a>
</header>
<main>
  <section>
    <h2>See it at once</h2>
    <ul class="card"><li><div><strong>Envelopes in every state</strong>
      <small id="filled" role="status">For the Inbox of ${TEST_LOGINS.xochilt.email}</small></div>
      <button class="button" id="fill">Fill the Inbox</button></li></ul>
    <h2>Try it</h2>
    <ol class="card">
      <li>Sign in with a test login, or any address. Its code arrives in this mailbox.</li>
      <li>Create an envelope with the <a download href="/contrato.pdf">sample contract</a>, add
        test logins as signatories with their tax IDs, and send it.</li>
      <li>Sign as each with their .cer and .key. The key password is <code>${TEST_KEY_PASSWORD}</code>.</li>
    </ol>
    <h2>Test logins and their e.firma</h2>
    <ul class="card">${Object.entries(TEST_LOGINS).map(loginRow).join('')}</ul>
    <h2>Credentials that must fail</h2>
    <ul class="card">${faulty.join('')}</ul>
    <h2>On a phone</h2>
    <p class="card">Run <code>npm start -- --lan</code>, and have the phone trust the
      <a download href="/lacre-sandbox-ca.crt">sandbox’s CA</a>.</p>
  </section>
  <section><h2>Mailbox</h2><ul class="card" id="mail"></ul></section>
</main>
<script type="module">
  let shown;
  async function showMail() {
    const latest = await (await fetch('/mail.html')).text();
    if (latest !== shown) document.querySelector('#mail').innerHTML = shown = latest;
  }
  document.querySelector('#fill').onclick = async () => {
    const status = document.querySelector('#filled');
    status.textContent = 'Filling…';
    const reply = await fetch('/samples', { method: 'POST' }).catch(() => null);
    status.textContent = reply?.ok
      ? 'Done. Open the app and sign in as ${TEST_LOGINS.xochilt.email}'
      : 'It failed. Is the sandbox running, with no fault turned on?';
  };
  showMail();
  setInterval(showMail, 1000);
</script>
</html>`;
}
