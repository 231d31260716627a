import { resolve } from "node:path";
import { exportApp } from "./expo";

// Catches what only the web accepts. Hermes' compiler has no build for Arm Linux.
const hasHermes = process.platform !== "linux" || process.arch === "x64";
const format = hasHermes ? [] : ["--no-bytecode"];
await exportApp(resolve(".cache/phones"), ["-p", "ios", "-p", "android", ...format]);
