import path from 'node:path';

// This file and the bundled server both sit one folder below the package root.
const root = path.join(__dirname, '..');

export const MIGRATIONS_DIR = path.join(root, 'server', 'migrations');
export const BLANK_DATABASE = path.join(root, 'dist', 'blank-database.tgz');
export const WEB_DIR = path.join(root, 'dist', 'web');

/** A thread needs a file of its own: the second bundle, or from source what tsx can load. */
export const IMPORT_WORKER = __filename.endsWith('.ts')
  ? { file: path.join(root, 'server', 'import', 'worker.ts'), execArgv: ['--require', 'tsx/cjs'] }
  : { file: path.join(root, 'dist', 'importWorker.js'), execArgv: [] };
