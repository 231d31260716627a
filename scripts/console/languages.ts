import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import { transformAsync } from "@babel/core";
import { createCompiledCatalog, getCatalogs } from "@lingui/cli/api";
import { getConfig } from "@lingui/conf";
import type { Plugin } from "esbuild";

const config = getConfig({ cwd: "apps/console" });

export const LANGUAGES = config.locales;

/** Lingui's macros need Babel. Everything else about the source is left to esbuild. */
export const translateMacros: Plugin = {
  name: "translate-macros",
  setup(build) {
    build.onLoad({ filter: /console[\\/]src[\\/].*\.tsx?$/ }, async ({ path }) => {
      const source = await readFile(path, "utf8");
      if (!source.includes("@lingui/core/macro")) return undefined;
      const result = await transformAsync(source, {
        filename: path,
        configFile: false,
        parserOpts: { plugins: ["typescript", "jsx"] },
        plugins: [
          ["@lingui/babel-plugin-lingui-macro", { linguiConfig: config, stripMessageField: true }],
        ],
      });
      return { contents: result?.code ?? "", loader: "tsx" };
    });
  },
};

export const compileCatalogues: Plugin = {
  name: "compile-catalogues",
  async setup(build) {
    const [catalogue] = await getCatalogs(config);
    build.onLoad({ filter: /\.po$/ }, async ({ path }) => {
      const language = basename(path, ".po");
      const { messages = {} } =
        (await catalogue?.getTranslations(language, { fallbackLocales: {}, sourceLocale: "en" })) ??
        {};
      const { source, errors } = createCompiledCatalog(language, messages, { namespace: "es" });
      return { contents: source, errors: errors.map(({ error }) => ({ text: error.message })) };
    });
  },
};
