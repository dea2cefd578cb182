import { folderForTest } from '@test/support/platform';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { freePorts } from '../../../scripts/cluster/daemon';
import { programs, tls } from './programs';
import { serveOnLoopback } from './serve-on-loopback';

/** The same address through Caddy, which ends TLS and proxies with the defaults of compose.yaml. */
export async function behindCaddy(url: string) {
  const { origin } = new URL(url);
  const folder = folderForTest();
  const [port] = await freePorts(1);
  writeFileSync(
    path.join(folder, 'Caddyfile'),
    `{
      admin off
      auto_https off
      ocsp_stapling off
      fallback_sni 127.0.0.1
    }
    https://:${port} {
      bind 127.0.0.1
      tls ${tls.cert} ${tls.key}
      reverse_proxy ${origin}
    }`,
  );
  await serveOnLoopback(port, [programs.caddy, 'run'], { cwd: folder, env: { HOME: folder } });
  return url.replace(origin, `https://127.0.0.1:${port}`);
}
