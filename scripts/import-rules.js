// Which code may import which, as ESLint settings. docs/architecture.md gives the reasons.
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { readdirSync } from 'node:fs';
import { builtinModules } from 'node:module';
import path from 'node:path';

const ROOT = path.resolve(import.meta.dirname, '..');
export const TESTS = ['**/*.test.*', 'test/**'];
const LAYERS = ['src', 'viewer', 'core', 'evidence', 'server', 'dev', 'test', 'bench'];
const NODE = `^(node:.*|${builtinModules.join('|')})$`;
const REACT = '^(react|react-native|expo|@expo|@react-native)([-/].*)?$';
const DATABASE_AND_WEB = '^(kysely|pg|better-sqlite3|fastify|@fastify)(/.*)?$';

/** Imports run one way: a layer sees itself, the layers that it lists and no banned package. */
function layer(name, mayImport, bannedPackages) {
  const others = LAYERS.filter(other => other !== name && !mayImport.includes(other));
  const aliases = others.map(other => (other === 'src' ? '@' : `@${other}`));
  const folders = `^(${aliases.join('|')}|(\\.\\./)+(${others.join('|')}))/`;
  const message = `${name}/ may not depend on this: see docs/architecture.md.`;
  const patterns = [folders, ...bannedPackages].map(regex => ({ regex, message }));
  return {
    files: [`${name}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

/** From the top down. Each may import only those after it. */
const FLOORS = {
  server: [
    'lacre.ts',
    'commands',
    'operations',
    'start-server.ts',
    'open-services.ts',
    'api.ts',
    'job-handlers.ts',
    'handlers',
    'web',
    'features',
    'workflows',
    'consequences',
    'http',
    'store',
    'schema',
    'platform',
  ],
  src: [
    'app',
    'later-screens',
    'screens',
    'features',
    'components',
    'contexts',
    'api',
    'store',
    'device',
    'lang',
  ],
  'src/features': [
    'templates',
    'autograph',
    'signing',
    'sign-in',
    'notifications',
    'participants',
    'schedule',
    'credential',
    'viewer',
    'keeping',
    'teams',
    'exports',
    'envelope',
    'account',
    'files',
  ],
};

/** The folders inside these never import one another. */
const SIDE_BY_SIDE = ['server/features', 'src/screens'];

function foldersIn(parent) {
  const entries = readdirSync(path.join(ROOT, parent), { withFileTypes: true });
  return entries.filter(entry => entry.isDirectory()).map(({ name }) => name);
}

function floorZones([parent, floors]) {
  const unplaced = foldersIn(parent).find(name => !floors.includes(name));
  if (unplaced) throw new Error(`Give ${parent}/${unplaced} a floor in scripts/import-rules.js`);
  return floors.slice(1).map((floor, above) => ({
    target: `${parent}/${floor}`,
    from: floors.slice(0, above + 1).map(name => `${parent}/${name}`),
    message: 'Imports go down only: see docs/architecture.md.',
  }));
}

function neighbourZones(parent) {
  return foldersIn(parent).map(name => ({
    target: `${parent}/${name}`,
    from: parent,
    except: [name],
    message: 'Move what these folders share to a lower floor.',
  }));
}

const VERIFIER_ZONE = {
  target: ['verify', 'pki', 'trust', 'package/manifest.ts', 'package/layout.ts'].map(
    name => `evidence/${name}`,
  ),
  from: 'core',
  except: [
    'encoding',
    'format-1',
    'format-2',
    'schemas/report.ts',
    'limits.ts',
    'pdf-header.ts',
    'text.ts',
  ],
  message: 'A product rule must not decide the verdict on stored evidence.',
};

export const IMPORT_RULES = [
  layer('core', [], [NODE, REACT]),
  layer('viewer', [], [NODE, REACT]),
  layer('src', ['core', 'viewer'], [NODE]),
  layer('evidence', ['core'], [REACT, DATABASE_AND_WEB]),
  layer('server', ['core', 'evidence'], [REACT]),
  {
    files: ['{src,viewer,core,evidence,server,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: path.join(ROOT, 'tsconfig.json') }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { includeTypes: true, ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: ROOT,
          zones: [
            ...Object.entries(FLOORS).flatMap(floorZones),
            ...SIDE_BY_SIDE.flatMap(neighbourZones),
            VERIFIER_ZONE,
          ],
        },
      ],
    },
  },
];
