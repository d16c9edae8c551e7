import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

export const PASSWORD = 'correct horse battery';
export const TOKENS_KEY = 'training-hub.tokens';

/** A record for `seed`: `record('session', { date, durationMin })`. */
export function record(type: string, content: object, id: string = randomUUID()) {
  const now = new Date().toISOString();
  return { type, id, edit: { createdAt: now, updatedAt: now, editId: randomUUID(), ...content } };
}

/** An onboarded account on the real server. */
export class Athlete {
  userId = '';
  private token = '';

  constructor(
    private readonly url: string,
    readonly email = `${randomUUID()}@example.com`,
  ) {}

  static async register(url: string, profile: object = {}, email?: string) {
    const athlete = new Athlete(url, email);
    const { token, userId } = await athlete.api('POST', '/auth/register', {
      email: athlete.email,
      password: PASSWORD,
    });
    Object.assign(athlete, { token, userId });
    await athlete.api('PATCH', '/me', { displayName: 'Test Athlete', ...profile });
    return athlete;
  }

  async api(method: string, path: string, body?: unknown): Promise<any> {
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  /** Stores records on the server, for a device to pull. */
  async seed(edits: readonly object[]) {
    for (let start = 0; start < edits.length; start += 500) {
      const { results } = await this.api('POST', '/sync', { edits: edits.slice(start, start + 500) });
      const refused = results.find((result: any) => result.error);
      if (refused) throw new Error(JSON.stringify(refused));
    }
  }

  /** The server's current copies of one type, without the deleted ones. */
  async stored(type = 'session'): Promise<any[]> {
    const changes = [];
    for (let page: any = { hasMore: true }; page.hasMore;) {
      page = await this.api('GET', page.cursor ? `/sync?cursor=${encodeURIComponent(page.cursor)}` : '/sync');
      changes.push(...page.changes);
    }
    return changes
      .filter((change) => change.type === type && !change.heads[0].deleted)
      .map(({ id, heads }) => ({ id, ...heads[0] }));
  }

  /** Opens the app in a browser, with a sign-in of its own. */
  async open(page: Page, path = '/') {
    const tokens = await this.api('POST', '/auth/login', { email: this.email, password: PASSWORD });
    await page.goto(`${this.url}/api/health`);
    await page.evaluate(
      ([key, value]) => localStorage.setItem(key!, value!),
      [TOKENS_KEY, JSON.stringify(tokens)],
    );
    await page.goto(this.url + path);
    return page;
  }
}
