import { readFile } from "node:fs/promises";
import { expectNothingClipped } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { assign, dayAt } from "./support/homework";
import { button } from "./support/student-steps";
import { sendAnswers } from "./support/teacher-steps";

const KOREAN_PHONE = { locale: "ko-KR", viewport: { width: 320, height: 640 } };
const LESSON = {
  textbook: "매일 영어",
  words: [["rain", "비"]],
  sentences: [["It's [raining].", "비가 와요."]],
};
/** A language's own name, file formats, and the child's answer where the teacher reads it. */
const ALLOWED = /English|CSV|PDF|It's raining|snowing|kim(?:ssam)?/g;
const tab = (page, name) => page.getByRole("tab", { name });

/** The Latin words on screen or in labels, outside what is marked as the lesson's English. */
function englishOn(page) {
  return page
    .evaluate(() => {
      const shown = [...document.querySelectorAll("#root *")].filter((one) =>
        one.checkVisibility(),
      );
      return shown
        .flatMap((element) => [
          element.getAttribute("aria-label"),
          element.getAttribute("placeholder"),
          ...[...element.childNodes]
            .filter((node) => node.nodeType === Node.TEXT_NODE && !element.closest("[lang=en]"))
            .map((node) => node.data),
        ])
        .join(" ");
    })
    .then((text) => text.replace(ALLOWED, "").match(/[A-Za-z]+/g) ?? []);
}

/** Once `text` shows: no English, and nothing cut off at 200% text. */
async function expectKorean(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  expect(await englishOn(page)).toEqual([]);
  const largeText = await page.addStyleTag({ content: "html { font-size: 200% }" });
  await expectNothingClipped(page);
  await largeText.evaluate((style) => style.remove());
}

async function koreanSchool(server, { academy }) {
  await server.context.db.updateTable("academies").set({ name: "단풍 어학원" }).execute();
  const teacher = await server.make.teacher(academy, { loginId: "kimssam", displayName: "김선생" });
  const student = await server.make.student(academy, { loginId: "kim", displayName: "김민아" });
  const school = {
    academy,
    teacher,
    student,
    class: await server.make.class(teacher, [student], "단풍반"),
  };
  const homework = await assign(
    server,
    school,
    "비 오는 날",
    dayAt(school, 0),
    ["vocab", "fillBlank", "dictation", "composition"],
    LESSON,
  );
  return { ...school, homework };
}

test("a child goes from Sign-in through finished activities with no English but the lesson's", async ({
  server,
  school,
  openApp,
}) => {
  const { student } = await koreanSchool(server, school);
  const page = await openApp(undefined, KOREAN_PHONE);
  await expect(page.locator("html")).toHaveAttribute("lang", "ko");
  await expect(page.locator("html")).toHaveAttribute("translate", "no");
  await page.getByLabel("아이디", { exact: true }).fill(student.loginId);
  await page.getByLabel("비밀번호", { exact: true }).fill("틀린 암호");
  await button(page, "로그인").click();
  await expectKorean(page, "아이디 또는 비밀번호가 맞지 않아요");
  await page.getByLabel("비밀번호", { exact: true }).fill(student.password);
  await button(page, "로그인").click();
  await expectKorean(page, "4개 중 0개 완료");

  await button(page, /^이어서 하기: 단어/).click();
  await expectKorean(page, "이 단어를 알고 있나요?");
  await button(page, "알아요").click();
  await expectKorean(page, "정답이에요");
  await button(page, "다음").click();
  for (const [activity, field] of [
    ["빈칸 채우기", "1번 빈칸"],
    ["받아쓰기", "내 답"],
    ["영작", "내 답"],
  ]) {
    await expectKorean(page, "결과");
    await button(page, new RegExp(`^이어서 하기: ${activity}`)).click();
    await page.getByLabel(field, { exact: true }).fill("snowing");
    await button(page, "정답 확인").click();
    await expectKorean(page, "It's raining.");
    await button(page, "다음").click();
  }
  await button(page, "숙제로 돌아가기").click();
  await expectKorean(page, "학습 활동");
  await button(page, "뒤로").click();
  await expectKorean(page, "오늘 숙제 끝!");
  await button(page, "지난 숙제").click();
  await expectKorean(page, "틀린 문제 복습하기");
  await button(page, "뒤로").click();
  await tab(page, "녹음").click();
  await expectKorean(page, "아직 녹음이 없어요");
  await tab(page, "설정").click();
  await expectKorean(page, "계정 삭제 요청");
});

test("so does a teacher, through her screens and the export", async ({
  server,
  school,
  openApp,
}) => {
  const { teacher, student, homework } = await koreanSchool(server, school);
  await sendAnswers(server, student, homework, homework.unit.sentences, { answer: "snowing" });
  await sendAnswers(server, student, homework, homework.unit.sentences, {
    activityType: "composition",
    answer: "snowing",
  });
  const page = await openApp(teacher, KOREAN_PHONE);
  await expectKorean(page, "단풍반");
  await page.getByTestId("class-card").getByRole("button").first().click();
  await expectKorean(page, "진행 중 1명");
  await tab(page, "많이 틀린 문제").click();
  await expectKorean(page, "1명 중 1명 오답");
  await tab(page, "학습 기록").click();
  await expectKorean(page, "받아쓰기 완료");

  await button(page, "반 메뉴").click();
  await expectKorean(page, "마감일 변경");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, /^CSV로 내보내기/).click(),
  ]);
  expect(await readFile(await download.path(), "utf8")).toMatch(/"학생",.*"받아쓰기 점수"/);
  await tab(page, /^학생$/).click();
  await page.getByTestId("student-row").getByRole("button").click();
  await expectKorean(page, "어려워하는 문장");

  await page.goto("/app/review");
  await expectKorean(page, "확인할 녹음이 없어요");
  await server.context.db
    .updateTable("textbooks")
    .set({ title: "옛 교재" })
    .where("title", "=", "Everyday English")
    .execute();
  await tab(page, "숙제 내기").click();
  await expectKorean(page, "교재");

  for (const [path, text] of [
    [`classes/${homework.classId}/gradebook`, "김민아"],
    [`classes/${homework.classId}/planned`, "비 오는 날"],
    [`classes/${homework.classId}/parent-reports`, "김민아"],
    [`students/${student.id}/assignments/${homework.id}`, "snowing"],
    ["review/compositions", "snowing"],
    ["review/accepted", /없어요/],
    [`textbook/${homework.id}`, "비가 와요."],
  ]) {
    await page.goto(`/app/${path}`);
    await expectKorean(page, text);
  }
});

test("the choice of language keeps what was typed, outlasts a restart and works offline", async ({
  school,
  openApp,
}) => {
  const page = await openApp();
  await page.getByLabel("ID", { exact: true }).fill(school.student.loginId);
  await page.getByRole("radio", { name: "한국어" }).click();
  await page.getByLabel("비밀번호", { exact: true }).fill(school.student.password);
  await button(page, "로그인").click();
  await expect(page.getByText("오늘은 숙제가 없어요")).toBeVisible();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  await tab(page, "설정").click();
  const scripts = await page.evaluate(() =>
    performance.getEntriesByType("resource").map(({ name }) => name),
  );
  expect(scripts.join()).toContain("/ko-");
  expect(scripts.join()).not.toMatch(/\/(en|teacher-screens)-/);
  await page.getByRole("radio", { name: "기기 언어" }).click();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await tab(page, "Today").click();
  await expect(page.getByText("No homework today")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "en");
});
