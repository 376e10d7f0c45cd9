import path from 'node:path';

// This file and the bundled server both sit one folder below the package root.
const root = path.join(__dirname, '..');

export const MIGRATIONS_DIR = path.join(root, 'server', 'migrations');
export const WEB_DIR = path.join(root, 'dist', 'web');
