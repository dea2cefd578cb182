import { folderForTest } from '@test/support/platform';
import { execFileSync } from 'node:child_process';
import {
  chmodSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { machine } from 'node:os';
import path from 'node:path';
import PostalMime from 'postal-mime';
import { freePorts } from '../../../scripts/cluster/daemon';
import { programs, tls } from './programs';
import { serveOnLoopback } from './serve-on-loopback';

const HOSTNAME = 'mail.lacre.test';
const PASSWORD = 'p@ss/wörd:#1';
const QUEUE_FOLDERS = 'active bounce defer deferred incoming pid private public'.split(' ');

const root = programs.postfixFolder;
const libraries = `${root}/usr/lib/${machine()}-linux-gnu`;
const env = {
  LD_LIBRARY_PATH: `${root}/usr/lib/postfix:${libraries}`,
  SASL_PATH: `${libraries}/sasl2`,
};

/** Whatever it agrees to relay goes to one Maildir. It hosts example.org, which has no users. */
const mainSettings = (folder: string) => `
  compatibility_level = 3.6
  myhostname = ${HOSTNAME}
  mail_owner = mail
  setgid_group = daemon
  daemon_directory = ${root}/usr/lib/postfix/sbin
  meta_directory = ${folder}
  queue_directory = ${folder}/queue
  data_directory = ${folder}/data
  maillog_file = ${folder}/data/log
  maillog_file_prefixes = ${folder}
  import_environment = MAIL_CONFIG LD_LIBRARY_PATH SASL_PATH SASL_CONF_PATH=${folder}/sasl
  inet_interfaces = 127.0.0.1
  inet_protocols = ipv4
  smtpd_peername_lookup = no
  mydestination =
  alias_maps =
  default_transport = virtual
  virtual_alias_domains = example.org
  virtual_mailbox_domains =
  virtual_mailbox_base = ${folder}
  virtual_mailbox_maps = static:maildir/
  virtual_uid_maps = static:65534
  virtual_gid_maps = static:65534
  smtpd_tls_chain_files = ${tls.key} ${tls.cert}
  smtpd_tls_security_level = may
  smtpd_sasl_auth_enable = yes
  smtpd_sasl_local_domain = ${HOSTNAME}
  smtpd_sender_login_maps = inline:{lacre@example.com=lacre@${HOSTNAME}}
  smtpd_sender_restrictions = reject_authenticated_sender_login_mismatch
  smtpd_relay_restrictions = permit_sasl_authenticated reject_unauth_destination`;

/** There is no SMTP client among these, so no mail can leave. */
const services = ([startTls, implicitTls, noTls]: number[]) => `
  127.0.0.1:${startTls} inet n - n - - smtpd
  127.0.0.1:${implicitTls} inet n - n - - smtpd -o smtpd_tls_wrappermode=yes
  127.0.0.1:${noTls} inet n - n - - smtpd -o smtpd_tls_security_level=none
  cleanup unix n - n - 0 cleanup
  qmgr unix n - n 300 1 qmgr
  tlsmgr unix - - n - 1 tlsmgr
  rewrite unix - - n - - trivial-rewrite
  bounce unix - - n - 0 bounce
  defer unix - - n - 0 bounce
  proxymap unix - - n - - proxymap
  anvil unix - - n - 1 anvil
  virtual unix - n n - - virtual
  postlog unix-dgram n - n - 1 postlogd`;

const saslSettings = (folder: string) => `
  mech_list: PLAIN LOGIN
  sasldb_path: ${folder}/data/passwords`;

function prepareFolder(folder: string, ports: number[]) {
  const at = (name: string) => path.join(folder, name);
  chmodSync(folder, 0o755);
  for (const name of [
    'data',
    'sasl',
    'maildir/new',
    ...QUEUE_FOLDERS.map(name => `queue/${name}`),
  ]) {
    mkdirSync(at(name), { recursive: true });
  }
  for (const [name, text] of Object.entries({
    'main.cf': mainSettings(folder),
    'master.cf': services(ports),
    'sasl/smtpd.conf': saslSettings(folder),
  })) {
    writeFileSync(at(name), `${text.replace(/^ +/gm, '')}\n`);
    // Postfix waits for a file that has only just been written.
    utimesSync(at(name), 1, 1);
  }
  const user = ['-f', at('data/passwords'), '-u', HOSTNAME, 'lacre'];
  execFileSync(`${root}/usr/sbin/saslpasswd2`, ['-c', '-p', ...user], { env, input: PASSWORD });
  execFileSync('chown', ['-R', 'mail', at('queue'), at('data')]);
  execFileSync('chown', ['-R', '65534', at('maildir')]);
}

/** Postfix as a relay for one user, who may send as lacre@example.com. Only root can start it. */
export async function startPostfix() {
  const folder = folderForTest();
  const ports = await freePorts(3);
  prepareFolder(folder, ports);
  const master = [`${root}/usr/lib/postfix/sbin/master`, '-s', '-c', folder];
  await serveOnLoopback(ports[0], master, { env });

  const login = `lacre:${encodeURIComponent(PASSWORD)}@127.0.0.1`;
  const maildir = path.join(folder, 'maildir/new');
  return {
    startTlsUrl: `smtp://${login}:${ports[0]}`,
    implicitTlsUrl: `smtps://${login}:${ports[1]}`,
    noTlsUrl: `smtp://${login}:${ports[2]}`,
    log: () => readFileSync(path.join(folder, 'data/log'), 'utf8'),
    async mailTo(address: string) {
      const files = readdirSync(maildir).map(name => readFileSync(path.join(maildir, name)));
      const mails = await Promise.all(files.map(file => PostalMime.parse(file)));
      return mails.filter(({ deliveredTo }) => deliveredTo === address);
    },
  };
}
