// Installs the package as a user would, outside the checkout, and uses the demo that it serves.
// `npm run check:package -- tarball` or `-- git` checks one way only. Git installs the last commit.
import {
  scoreTake,
  type HomeworkDetail,
  type Recognition,
  type Session,
} from "@english-homework/core";
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { SAMPLE_PASSWORD, SHOWCASE_STUDENT } from "../apps/server/src/demo/sample-timetable";
import { packagePath } from "../apps/server/src/package-path";
import { freePort, untilHealthy } from "../apps/server/test/support/processes";
import manifest from "../package.json";

// `npm run` hands its own settings down, and a user's install has none of them.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !name.startsWith("npm_")),
);
const npm = (cwd: string, ...args: string[]) =>
  execFileSync("npm", args, { cwd, env, stdio: ["ignore", "ignore", "inherit"] });

const SOURCES: Record<string, (folder: string) => string> = {
  tarball(folder) {
    npm(packagePath(), "pack", "--silent", "--pack-destination", folder);
    return join(folder, `${manifest.name}-${manifest.version}.tgz`);
  },
  git: () => `git+${pathToFileURL(packagePath()).href}`,
};

async function tryDemo(url: string): Promise<void> {
  const headers = new Headers();
  async function ask(path: string, options?: RequestInit): Promise<Response> {
    const reply = await fetch(url + path, { headers, ...options });
    assert.ok(reply.ok, `${path} answered ${reply.status}`);
    return reply;
  }
  const json = async <T>(path: string, options?: RequestInit) =>
    (await (await ask(path, options)).json()) as T;

  for (const page of ["/", "/admin"]) {
    const script = /src="([^"]+\.js)"/.exec(await (await ask(page)).text())?.[1];
    assert.ok(script, `The page at ${page} names no script`);
    await (await ask(script)).arrayBuffer();
  }

  const { accessToken } = await json<Session>("/auth/login", {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ loginId: SHOWCASE_STUDENT, password: SAMPLE_PASSWORD }),
  });
  headers.set("authorization", `Bearer ${accessToken}`);
  const [homework] = await json<{ id: string }[]>("/assignments?due=today");
  const [sentence] = (await json<HomeworkDetail>(`/assignments/${homework?.id}`)).sentences;
  assert.ok(sentence, "Today's homework has no sentence");

  const body = new FormData();
  body.set("sentenceId", sentence.id);
  body.set("audio", await (await ask(sentence.audioPath)).blob(), "take");
  const { recognisedText } = await json<Recognition>("/speech/score", { method: "POST", body });
  assert.ok(scoreTake(sentence.english, recognisedText).correct, `Heard "${recognisedText}"`);
}

async function checkInstall(folder: string, source: string): Promise<void> {
  writeFileSync(join(folder, "package.json"), "{}");
  npm(folder, "install", source);
  const shipped = readdirSync(join(folder, "node_modules", manifest.name));
  const expected = [...manifest.files, "package.json", "README.md", "node_modules"];
  assert.deepEqual(
    shipped.filter((entry) => !expected.includes(entry)),
    [],
  );

  const PORT = await freePort();
  const url = `http://127.0.0.1:${PORT}`;
  const demo = spawn(join(folder, "node_modules/.bin", manifest.name), ["demo"], {
    cwd: folder,
    env: { ...env, PORT, VOICE: "packaged", CLIPS_AHEAD: "off" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exited = once(demo, "exit");
  try {
    await untilHealthy(url, () => demo.exitCode !== null);
    await tryDemo(url);
  } finally {
    demo.kill();
    await exited;
  }
}

const asked = process.argv.slice(2);
for (const way of asked.length > 0 ? asked : Object.keys(SOURCES)) {
  const sourceIn = SOURCES[way];
  assert.ok(sourceIn, `Choose from: ${Object.keys(SOURCES).join(", ")}`);
  const folder = mkdtempSync(join(tmpdir(), "homework-install-"));
  try {
    await checkInstall(folder, sourceIn(folder));
    console.log(`Installed from ${way}: the web app, console, sample academy and speech all work`);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
