import type { Page, Route } from '@playwright/test';

/** Interferes with the app's API requests. */
export class NetworkFaults {
  constructor(private readonly page: Page) {}

  /** Routes the app's requests whose "METHOD /path" matches `pattern` to `handler`. */
  async intercept(pattern: RegExp, handler: (route: Route) => unknown) {
    await this.page.route('/api/**', async route => {
      const request = route.request();
      const path = request.url().split('/api')[1];
      await (pattern.test(`${request.method()} ${path}`)
        ? handler(route)
        : route.fallback());
    });
  }

  async stopIntercepting() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  async stopServer(pattern = /./) {
    await this.intercept(pattern, route => route.abort());
  }

  /** The server handles the request, but the app never gets the response. */
  async dropResponses(pattern: RegExp) {
    await this.intercept(pattern, async route => {
      await route.fetch();
      await route.abort();
    });
  }

  async holdRequests(pattern: RegExp) {
    await this.intercept(pattern, () => undefined);
  }

  async rejectRequests(pattern: RegExp, status: number, code: string) {
    await this.intercept(pattern, route =>
      route.fulfill({
        status,
        json: { code, message: code },
        headers: { 'Retry-After': '240' },
      }),
    );
  }
}
