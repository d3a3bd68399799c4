import { execFileSync } from 'node:child_process';
import path from 'node:path';

import which from 'which';

export const SERVER_BINARY = path.join('server', 'bin', 'groundtrack');

export function requireGo(): void {
  if (!which.sync('go', { nothrow: true })) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later, then run this again.');
  }
}

export function buildServer(): void {
  execFileSync('go', ['-C', 'server', 'build', '-o', 'bin/', './cmd/groundtrack'], {
    stdio: 'inherit',
  });
}

/** Runs one subcommand of the server, printing only its standard error, and throws when it fails. */
export function runServerCommand(args: string[], env: NodeJS.ProcessEnv = process.env): void {
  execFileSync(SERVER_BINARY, args, { env, stdio: ['ignore', 'ignore', 'inherit'] });
}

export function publishEditorialRecords(env: NodeJS.ProcessEnv = process.env): void {
  runServerCommand(['migrate'], env);
  runServerCommand(['publish', path.join('server', 'editorial')], env);
}
