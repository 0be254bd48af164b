import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { serverEnvironmentSchema } from '../../src/config.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();

function runScript(path: string, parameters: string[], env: NodeJS.ProcessEnv) {
  const cwd = fileURLToPath(new URL('../..', import.meta.url));
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', path, ...parameters],
      { cwd, env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

function runOperator(...parameters: string[]) {
  return runScript('src/operator.ts', parameters, {
    ...process.env,
    DATABASE_URL: server.databaseUrl,
  });
}

describe('the operator command', () => {
  it('grants and revokes premium', async () => {
    const user = await server.createUser();
    await runOperator('grant-premium', user.email.toUpperCase(), '2031-05-01');
    expect((await user.call('getUser')).premiumUntil).toBe('2031-05-01T23:59:59.999Z');
    await runOperator('revoke-premium', user.email);
    expect((await user.call('getUser')).premiumUntil).toBeNull();
  });

  it('lists feedback as JSON lines', async () => {
    const user = await server.createUser();
    const body = { category: 'bug', message: 'Two\nlines of text' };
    await user.call('sendFeedback', { body });
    expect(JSON.parse((await runOperator('list-feedback')).stdout)).toMatchObject({
      ...body,
      email: user.email,
    });
  });

  it('fails for an unknown email', async () => {
    const { exitCode, stderr } = await runOperator('revoke-premium', 'nobody@example.com');
    expect(exitCode).toBe(1);
    expect(stderr).toContain('does not exist');
  });

  it('prints its usage for an impossible date', async () => {
    const { exitCode, stderr } = await runOperator(
      'grant-premium',
      'kim@example.com',
      '2031-02-30',
    );
    expect(exitCode).toBe(2);
    expect(stderr).toContain('Usage:');
  });
});

describe('the configuration', () => {
  const minimalEnvironment = {
    DATABASE_URL: 'postgres://postgres@localhost/shuttleboard',
    SMTP_URL: 'smtp://localhost:2525',
    MAIL_FROM: 'Shuttleboard <club@example.com>',
  };

  it('trusts no proxy or browser origin by default', () => {
    expect(serverEnvironmentSchema.parse(minimalEnvironment)).toMatchObject({
      TRUSTED_PROXIES: [],
      CORS_ORIGINS: [],
    });
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/shuttleboard'],
    ['SMTP_URL', 'localhost:25'],
    ['MAIL_FROM', 'Shuttleboard'],
    ['REDIS_URL', 'localhost'],
    ['PORT', '70000'],
    ['CORS_ORIGINS', '*'],
    ['TRUSTED_PROXIES', '10.0.0.0/8, proxy'],
  ])('refuses %s=%s', (name, value) => {
    const { error } = serverEnvironmentSchema.safeParse({ ...minimalEnvironment, [name]: value });
    expect(error?.issues.map(({ path }) => path[0])).toEqual([name]);
  });

  it('stops the server with the name of each invalid variable, and not its value', async () => {
    const { exitCode, stderr } = await runScript('src/index.ts', [], {
      DATABASE_URL: 'user:secret@localhost',
    });
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/DATABASE_URL.*\n.*SMTP_URL.*\n.*MAIL_FROM/);
    expect(stderr).not.toContain('secret');
  });
});
