import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  // The app's outbox has no React in it, so it is tested against the real server.
  resolve: { alias: { "@/": fileURLToPath(new URL("apps/mobile/src/", import.meta.url)) } },
  test: {
    include: ["packages/*/src/**/*.test.ts", "apps/{server,console}/**/*.test.ts"],
    globalSetup: "scripts/build-for-tests.ts",
    maxWorkers: "100%",
    // Loading the server anew for each file took a quarter of the run.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
