import path from 'node:path';

// This file and the bundled server both sit one folder below the package root.
const root = path.join(__dirname, '..');

export const MIGRATIONS_DIR = path.join(root, 'server', 'migrations');
export const BLANK_DATABASE = path.join(root, 'dist', 'blank-database.tgz');
export const WEB_DIR = path.join(root, 'dist', 'web');
