import { resolve } from "node:path";
import { exportApp } from "./expo";

// Catches imports that only the web accepts. Hermes' compiler has no build for Arm Linux.
await exportApp(resolve(".cache/phones"), ["-p", "ios", "-p", "android", "--no-bytecode"]);
