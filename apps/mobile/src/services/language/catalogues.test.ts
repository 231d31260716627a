import { REJECTIONS } from "@english-homework/core";
import { msg } from "@lingui/core/macro";
import { ApiError, failureMessage } from "@/services/api/api-error";
import { sentenceFor } from "@/services/api/failure-wording";
import { explainSetAside } from "@/services/sending/set-aside-wording";
import { chooseLanguage } from "@/stores/language-store";
import { LANGUAGES, readCatalogue } from "@/testing/doubles/catalogues";
import { formatDay } from "@/utils/dates";
import { activityName } from "@/utils/wording";
import withLanguages from "../../../plugins/with-languages";
import { translatorFor } from "./languages";

const valuesIn = (text) => [...new Set(text.match(/(?<=\{)\w+(?=\}|, (plural|select))/g))].sort();

test.each(LANGUAGES)(
  "%s has every message, each with the same values as the English",
  (language) => {
    const catalogue = readCatalogue(language);
    const faulty = Object.entries(readCatalogue("en")).filter(([id, english]) => {
      const translation = catalogue[id]?.translation;
      return (
        !translation || String(valuesIn(translation)) !== String(valuesIn(english.translation))
      );
    });
    expect(faulty.map(([, english]) => english.translation)).toEqual([]);
  },
);

test("a page can be worded in another language than the interface's", async () => {
  const korean = await translatorFor("ko");
  expect(korean.t(msg`Score ${{ score: 85 }}`)).toBe("85점");
  expect(formatDay("2027-03-10", korean)).toBe("3월 10일 (수)");
  expect(activityName("dictation", korean)).toBe("받아쓰기");
  expect(activityName("dictation")).toBe("Dictation");
});

test("a phone's own microphone prompt is in each language", () => {
  const { ios, locales } = withLanguages({ ios: {}, _internal: { projectRoot: __dirname } });
  expect(ios.infoPlist.NSMicrophoneUsageDescription).toMatch(/^The microphone is used only/);
  expect(locales.ko.ios.NSMicrophoneUsageDescription).toMatch(/^마이크는/);
});

describe("in Korean", () => {
  beforeAll(() => chooseLanguage("ko"));

  test.each([
    ["unknown_item", "이 숙제에 없는 문제예요."],
    ["This question is not part of the homework.", "이 숙제에 없는 문제예요."],
    ["The audio is longer than 25 seconds", "녹음이 너무 길어서 보낼 수 없어요."],
    ["a_later_code", "학원에서 받을 수 없었어요."],
  ])("what was set aside as %j has its reason", (stored, shown) => {
    expect(explainSetAside(stored)).toBe(shown);
  });

  test.each(Object.keys(REJECTIONS))("the rejection %s has a sentence", (code) => {
    expect(sentenceFor(code)).toMatch(/요\.$/);
  });

  test("the server's English is never shown", () => {
    const refusal = new ApiError("refused", { code: "a_later_code", message: "No." });
    expect(failureMessage(refusal)).toBe("문제가 생겼어요. 잠시 뒤에 다시 해 보세요.");
  });
});
