import { LOCALES } from '@core/locale';
import { parseArgs } from 'node:util';
import { buildWeb } from '../../scripts/build-app';
import { BROWSER, ensureSystemTools } from '../../scripts/tools';
import { launchBrowser } from '../support/browser';
import { startTestSandbox, WEB_BUILD } from '../support/sandbox';
import { SCHEMES, VIEWPORTS, walk, WALKS } from './walk';

const { values, positionals } = parseArgs({
  options: {
    locale: { type: 'string' },
    scheme: { type: 'string' },
    width: { type: 'string', multiple: true },
    'large-text': { type: 'boolean' },
    tablet: { type: 'boolean' },
  },
  allowPositionals: true,
});
const forms = {
  largeText: values['large-text'],
  tablet: values.tablet,
  viewports: VIEWPORTS.filter(({ width }) => values.width?.includes(String(width)) ?? true),
  schemes: SCHEMES.filter(scheme => (values.scheme ?? scheme) === scheme),
};
await ensureSystemTools([BROWSER]);
if (!process.env.LACRE_WEB_DIR) await buildWeb();
const [sandbox, browser] = await Promise.all([
  startTestSandbox({ env: WEB_BUILD }),
  launchBrowser(),
]);

for (const name of positionals.length > 0 ? positionals : WALKS) {
  for (const locale of LOCALES.filter(locale => (values.locale ?? locale) === locale)) {
    const faults = await walk(name, {
      sandbox,
      browser,
      locale,
      folder: 'screenshots',
      ...forms,
    }).catch(error => [error.stack]);
    console.log(
      `${name} (${locale}): ${faults.length === 0 ? 'drawn in screenshots/' : faults.join('\n  ')}`,
    );
    if (faults.length > 0) process.exitCode = 1;
  }
}
await browser.close();
await sandbox.close();
