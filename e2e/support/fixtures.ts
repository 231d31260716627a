import { test as base, expect, type BrowserContextOptions, type Page } from "@playwright/test";
import type { Credentials } from "@english-homework/core";
import type { School } from "../../apps/server/test/support/builders";
import { freshData } from "../../apps/server/test/support/fresh-data";
import { middayZone } from "../../apps/server/test/support/midday-zone";
import { runCommand } from "../../apps/server/test/support/processes";
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from "../../apps/server/test/support/test-server";
import { signedInState } from "../../scripts/signed-in";

type OpenOptions = BrowserContextOptions & {
  path?: string;
  prepare?: (page: Page) => Promise<unknown>;
};

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server on a fresh database. After `stop`, `start` brings it back at its address. */
  server: TestServer & { stop(): Promise<void>; start(): Promise<void> };
  /** An academy where it is about noon, with a teacher, a class of two and a unit. */
  school: School;
  /** The app in a browser context of its own: signed in as the user, or at Sign-in. */
  openApp(user?: Credentials, options?: OpenOptions): Promise<Page>;
  /** Runs `english-homework admin …` on the server's data. */
  admin(...args: string[]): Promise<{ stdout: string }>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const data = await freshData();
    const env = { WEB_DIR: process.env.WEB_DIR ?? "", ...serverOptions.env };
    let running = await startTestServer({ ...serverOptions, env, data });
    const PORT = new URL(running.url).port;
    const server = {
      ...running,
      stop: () => running.close(),
      async start() {
        running = await startTestServer({ ...serverOptions, env: { ...env, PORT }, data });
        Object.assign(server, running);
      },
    };
    await use(server);
    await running.close();
    await data.remove();
  },

  async school({ server }, use) {
    await use(await server.make.school({ timeZone: middayZone() }));
  },

  async openApp({ browser, server }, use) {
    const pages: Page[] = [];
    const faults: string[] = [];
    const ownHosts = new Set<string>();
    const watchAddress = (address: string) => {
      const { host } = new URL(address);
      if (host && !ownHosts.has(host)) faults.push(`Contacted another host: ${address}`);
    };

    await use(async (user, { path = "/", prepare, baseURL = server.url, ...options } = {}) => {
      ownHosts.add(new URL(baseURL).host);
      const storageState = user && (await signedInState(server.url, user, baseURL));
      const context = await browser.newContext({ baseURL, storageState, ...options });
      context.on("request", (request) => watchAddress(request.url()));
      context.on("weberror", (fault) => faults.push(`Uncaught: ${fault.error().message}`));
      context.on("console", (message) => {
        if (message.text().includes("Content Security Policy")) faults.push(message.text());
      });
      const page = await context.newPage();
      page.on("websocket", (socket) => watchAddress(socket.url()));
      pages.push(page);
      await prepare?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(faults).toEqual([]);
  },

  async admin({ server }, use) {
    await use((...args) => runCommand(["admin", ...args], server.data.env));
  },
});

export { expect };

export async function signIn(page: Page, { loginId, password }: Credentials) {
  await page.getByLabel("ID", { exact: true }).fill(loginId);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}
