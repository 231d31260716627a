import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

// A folder of the app may import only from those after it.
const APP_LAYERS = [
  ["app"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["stores"],
  ["services"],
  ["utils", "constants", "types"],
];
// The same for the server.
const SERVER_LAYERS = [
  ["cli.ts"],
  ["demo"],
  ["serve-command.ts"],
  ["server.ts"],
  ["app.ts"],
  ["media-routes.ts"],
  ["console"],
  ["admin"],
  ["live"],
  ["reports"],
  ["gradebook"],
  ["plans"],
  ["corrections"],
  ["tracks"],
  ["recordings"],
  ["media"],
  ["voice"],
  ["classes"],
  ["progress"],
  ["assignments"],
  ["textbooks"],
  ["speech"],
  ["audio"],
  ["accounts"],
  ["http"],
  ["context.ts"],
  ["events", "installation"],
  ["voice-choice.ts"],
  ["settings.ts"],
  ["db", "storage", "workers"],
];
const TESTS = ["**/*.test.{ts,tsx}", "e2e/**"];
const BROWSER_ONLY = ["crypto", "document", "indexedDB", "localStorage", "location", "window"];
const inApp = (folders) => folders.map((folder) => `./apps/mobile/src/${folder}`);
const inServer = (folders) => folders.map((folder) => `./apps/server/src/${folder}`);
const DOWN_ONLY = "Imports run only down the layers; see docs/architecture.md.";
const FOR_TESTS = "Stand-ins and sample data are for tests only.";

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.cache",
    "**/.expo",
    "test-results",
    "playwright-report",
    "fixtures/",
  ]),
  expo,
  typescript.configs.recommended,
  {
    settings: {
      react: { version: "19.2" },
      // Looking for cycles would otherwise parse every dependency.
      "import/ignore": ["node_modules"],
      "import/resolver": {
        typescript: {
          project: ["tsconfig.json", "apps/*/tsconfig.json"],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // The compiler checks these, and the plugin would parse every dependency to repeat it.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["apps/mobile/src/**"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...APP_LAYERS.slice(1).map((layer, index) => ({
              target: inApp(layer),
              from: inApp(APP_LAYERS.slice(0, index + 1).flat()),
              message: DOWN_ONLY,
            })),
            {
              target: inApp(APP_LAYERS.flat()),
              from: inApp(["testing"]),
              message: FOR_TESTS,
            },
          ],
        },
      ],
    },
  },
  {
    files: ["apps/server/src/**"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...SERVER_LAYERS.slice(1).map((layer, index) => ({
              target: inServer(layer),
              from: inServer(SERVER_LAYERS.slice(0, index + 1).flat()),
              message: DOWN_ONLY,
            })),
            { target: "./apps/server/src", from: "./apps/server/test", message: FOR_TESTS },
          ],
        },
      ],
    },
  },
  {
    // What runs on a phone runs on Hermes.
    files: ["apps/mobile/src/**", "packages/core/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks it. Sort a copy." },
        {
          property: "localeCompare",
          message:
            "Hermes makes a native collator for each call. Use compareText, or one Collator.",
        },
      ],
    },
  },
  {
    files: ["apps/mobile/src/**"],
    ignores: [...TESTS, "**/*.web.{ts,tsx}", "**/testing/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...BROWSER_ONLY.map((name) => ({ name, message: "Phones lack it. Use a .web twin." })),
      ],
    },
  },
  {
    files: ["apps/mobile/src/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            ":matches(TaggedTemplateExpression[tag.name=t], CallExpression[callee.name=/^(t|plural)$/]):not(:function *, TaggedTemplateExpression *)",
          message: "No language is loaded yet when a module starts. Use msg, or a function.",
        },
      ],
    },
  },
  {
    files: ["apps/mobile/src/services/**", "packages/core/**"],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", "react"] },
  },
  {
    files: [
      "apps/mobile/{,plugins/}*.js",
      "**/*.cjs",
      "apps/mobile/**/*.test.{ts,tsx}",
      "apps/mobile/test*/**",
    ],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    // Playwright's fixtures take a callback that is named `use`, and may need nothing.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
);
