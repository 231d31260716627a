import { onTestFinished } from "vitest";
import { freshData } from "../../support/fresh-data";
import { spawnServer } from "../../support/processes";

/** Fresh data and a way to start servers on it. All of it ends with the test, last made first. */
export async function setScene(postgresUrl?: string) {
  const { env, remove } = await freshData(postgresUrl);
  onTestFinished(remove);
  return {
    env,
    async serve(settings: Record<string, string> = {}) {
      const server = await spawnServer({ REQUESTS_PER_MINUTE: "1000000", ...env, ...settings });
      onTestFinished(() => server.stop("SIGKILL"));
      return server;
    },
  };
}
