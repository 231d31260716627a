import { msg } from "@lingui/core/macro";
import { LANGUAGES, readCatalogue } from "@/testing/doubles/catalogues";
import { formatDay } from "@/utils/dates";
import { activityName } from "@/utils/wording";
import { translatorFor } from "./languages";

const valuesIn = (text) => [...new Set(text.match(/(?<=\{)\w+(?=\}|, (plural|select))/g))].sort();

test.each(LANGUAGES)(
  "%s has every message, each with the same values as the English",
  (language) => {
    const catalogue = readCatalogue(language);
    const faulty = Object.entries(readCatalogue("en")).filter(([id, { message }]) => {
      const translation = catalogue[id]?.translation;
      return !translation || String(valuesIn(translation)) !== String(valuesIn(message));
    });
    expect(faulty.map(([, { message }]) => message)).toEqual([]);
  },
);

test("a page can be worded in another language than the interface's", async () => {
  const korean = await translatorFor("ko");
  expect(korean.t(msg`Score ${{ score: 85 }}`)).toBe("85점");
  expect(formatDay("2027-03-10", korean)).toBe("3월 10일 (수)");
  expect(activityName("dictation", korean)).toBe("받아쓰기");
  expect(activityName("dictation")).toBe("Dictation");
});
