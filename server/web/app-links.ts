import type { Settings } from '@server/platform/settings/settings';
import type { FastifyInstance } from 'fastify';

const APP_PATHS = ['/envelope/*', '/verify/*'];

/** The files by which iOS and Android let this origin's links open the app. */
export function registerAppLinks(fastify: FastifyInstance, { appLinks }: Settings): void {
  const { appleAppId, android } = appLinks;
  if (appleAppId) {
    fastify.get('/.well-known/apple-app-site-association', () => ({
      applinks: {
        details: [{ appIDs: [appleAppId], components: APP_PATHS.map(path => ({ '/': path })) }],
      },
    }));
  }
  if (android) {
    fastify.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.fingerprints,
        },
      },
    ]);
  }
}
