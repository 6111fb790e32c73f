import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { renameSync, utimesSync, writeFileSync } from 'node:fs';

import { expect } from '@playwright/test';

export const SERVER_OPTIONS = { cwd: 'server' };
export const PYTHON_PATH = '.venv/bin/python';
export const SIGN_IN_CODE = '123456';

/** The real API and worker with the dev stand-ins, on a database and a feed file of their own. */
export class TestServer {
  log = '';
  private process;
  private url;

  constructor(
    private port,
    private feedPath,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  async start(feed, { hasSampleData = false } = {}) {
    writeFileSync(this.feedPath, JSON.stringify(feed));
    const options = hasSampleData ? ['--sample-data'] : [];
    this.process = spawn(
      PYTHON_PATH,
      ['-m', 'dev', 'serve-temporary', this.port, this.feedPath, ...options],
      SERVER_OPTIONS,
    );
    this.process.stderr.on('data', chunk => (this.log += chunk));
    await expect(async () =>
      expect((await this.callApi('GET /matches')).feedUpdatedAt).not.toBeNull(),
    ).toPass({ intervals: [250], timeout: 90_000 });
  }

  async stop() {
    if (this.process?.exitCode === null) {
      this.process.kill('SIGINT');
      await once(this.process, 'exit');
    }
  }

  /** Returns once the API serves the changed matches. */
  async updateFeed(feed) {
    const { cursor } = await this.callApi('GET /matches');
    writeFileSync(`${this.feedPath}.new`, JSON.stringify(feed));
    renameSync(`${this.feedPath}.new`, this.feedPath);
    await expect
      .poll(async () => (await this.callApi('GET /matches')).cursor, { intervals: [250] })
      .not.toBe(cursor);
  }

  backdateFeed(minutes) {
    const modifiedAt = new Date(Date.now() - minutes * 60_000);
    utimesSync(this.feedPath, modifiedAt, modifiedAt);
  }

  async callApi(requestLine, tokens?, body?) {
    const [method, path] = requestLine.split(' ');
    const authorization = tokens && { Authorization: `Bearer ${tokens.accessToken}` };
    const headers = { 'Content-Type': 'application/json', Connection: 'close', ...authorization };
    const response = await fetch(this.url + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) {
      throw new Error(`${requestLine} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? undefined : response.json();
  }

  /** Signs in as `<name>@example.com`, which creates the account if needed, and returns its tokens. */
  async signIn(displayName) {
    const email = `${displayName.toLowerCase().replace(/\W/g, '')}@example.com`;
    await this.callApi('POST /auth/code/request', undefined, { email });
    const tokens = await this.callApi('POST /auth/code/verify', undefined, {
      email,
      code: SIGN_IN_CODE,
    });
    await this.callApi('PATCH /me', tokens, { displayName });
    return tokens;
  }

  async getMatchId(providerId) {
    const { matches } = await this.callApi('GET /matches');
    return matches.find(match => match.providerId === providerId).id;
  }

  async savePrediction(tokens, providerId, homeGoals, awayGoals) {
    await this.callApi(`PUT /predictions/${await this.getMatchId(providerId)}`, tokens, {
      homeGoals,
      awayGoals,
    });
  }

  /** The first of `members` becomes the owner. */
  async createParty(name, [owner, ...otherMembers]) {
    const party = await this.callApi('POST /parties', owner, { name });
    const { joinCode } = await this.callApi(`POST /parties/${party.id}/join-code`, owner);
    for (const member of otherMembers) {
      await this.callApi('POST /parties/join', member, { joinCode });
    }
    return { ...party, joinCode };
  }
}
