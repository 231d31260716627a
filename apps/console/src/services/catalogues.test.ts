import { getCatalogs } from "@lingui/cli/api";
import { getConfig } from "@lingui/conf";
import { expect, test } from "vitest";

const config = getConfig({ cwd: "apps/console" });
const [catalogue] = await getCatalogs(config);
const inSource = await catalogue.collect();

const valuesIn = (text) => String([...new Set(text.match(/(?<=\{)\w+(?=[},])/g))].sort());

test.each(config.locales)(
  "%s has every message, with the English one's values",
  async (language) => {
    const stored = await catalogue.read(language);
    const faulty = Object.entries(inSource).filter(
      ([id, { message }]) =>
        !stored[id]?.translation || valuesIn(stored[id].translation) !== valuesIn(message),
    );
    expect(Object.keys(inSource).length).toBeGreaterThan(100);
    expect(faulty.map(([, { message }]) => message)).toEqual([]);
  },
);
