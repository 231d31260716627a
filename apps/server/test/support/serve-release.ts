// For the app's tests: serves a copy of one release's data, prints its address, and ends with stdin.
import { once } from "node:events";
import { copyOfData, DAY_AFTER_FIXTURES } from "./releases";
import { startTestServer } from "./test-server";

const data = copyOfData(process.argv[2] ?? "");
const server = await startTestServer({ data, time: DAY_AFTER_FIXTURES });
console.log(server.url);
await once(process.stdin.resume(), "end");
await server.close();
await data.remove();
