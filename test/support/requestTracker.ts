import { expect, type Page, type Request } from '@playwright/test';

/** Longer than the gap between two consecutive queries of one read. */
const IDLE_MS = 100;

export class RequestTracker {
  private readonly pendingRequests = new Set<Request>();
  private lastResponseTime = 0;

  constructor(page: Page) {
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.removeRequest(request));
    page.on('requestfailed', (request) => this.removeRequest(request));
    // Requests that a navigation cancels emit neither event.
    page.on('framenavigated', () => this.pendingRequests.clear());
  }

  waitUntilIdle() {
    const isIdle = () => this.pendingRequests.size === 0 && Date.now() - this.lastResponseTime >= IDLE_MS;
    return expect.poll(isIdle, { intervals: [20], timeout: 60_000 }).toBe(true);
  }

  private removeRequest(request: Request) {
    this.pendingRequests.delete(request);
    this.lastResponseTime = Date.now();
  }
}
