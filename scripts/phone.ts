// Serves the demo and the app's bundle to Expo Go on the local network.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { startExpo } from "./expo";

const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** Never a public address, since the demo's passwords are no secret. */
function localNetworkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((entries = []) =>
    entries.map(({ address }) => address),
  );
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}

const host = process.env.HOST || localNetworkAddress();
const port = process.env.PORT || "4000";
if (!host) {
  console.error(
    "No local network found. Join the phone's Wi-Fi, or set HOST to this computer's address.",
  );
  process.exit(1);
}

const demo = spawn(process.execPath, ["dist/cli.js", "demo"], {
  env: { ...process.env, HOST: host, PORT: port },
  stdio: ["ignore", "inherit", "inherit"],
});
const expo = startExpo(
  ["start", "--go", ...(host === "127.0.0.1" ? ["--localhost"] : []), ...process.argv.slice(2)],
  {
    EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}`,
    // Expo Go on an iPhone opens only the project of an account that it is signed in to.
    EXPO_OFFLINE: process.env.EXPO_OFFLINE || "1",
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
);

function stopBoth() {
  demo.kill();
  expo.kill();
}

for (const child of [demo, expo]) {
  child.on("exit", (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
process.on("SIGINT", stopBoth).on("SIGTERM", stopBoth);
