import {
  MAX_LOGIN_ID_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  type RosterColumn,
} from "@english-homework/core";
import type { Cells } from "../spreadsheets/cells";
import { synonyms } from "../spreadsheets/grid";
import type { Placed } from "../spreadsheets/read-table";
import type { TableFormat } from "../spreadsheets/table-format";

const TEACHER_HEADINGS = "teacher teacherName 강사 강사명 교사 교사명 선생님";
const OF_STUDENT = /student|학생|원생|학번/i;

const HEADINGS = synonyms<RosterColumn>({
  loginId: `id username userId login studentId 아이디 로그인아이디 로그인ID 학생아이디 학생ID
 학번 계정 원생아이디 원생ID`,
  name: `fullName displayName student studentName 이름 성명 성함 한글이름 학생 학생명 학생이름
    학생성명 원생 원생명 원생이름 ${TEACHER_HEADINGS}`,
  englishName: "영어이름 영문이름 영어명 영문명 이름영어 이름영문",
  role: "역할 구분 권한 신분",
  class: "classes className 반 반명 반이름 학급 클래스 수강반 소속반 담당반 담당학급 배정반",
  password: "pw 비밀번호 비번 암호 패스워드 초기비밀번호",
  status: "상태 재원상태 재원여부 등록상태 재원구분",
});

const OF_TEACHER = synonyms({ teacher: TEACHER_HEADINGS });
const TOTAL =
  /^(?:합 ?계|총 ?계|소 ?계|총 ?(?:인원|원)|Total|TOTAL|총 ?\d+ ?명)(?: ?:? ?\d+ ?명?|:)?$/;

const ROLES = synonyms({
  student: "학생 원생 수강생 재원생",
  teacher: "instructor 교사 선생님 선생 강사 담임 원어민 원어민강사 원어민교사 담임교사",
});

// `erased` is as `list users` writes it, so that its output never brings a closed account back.
const STATUSES = synonyms({
  active:
    "enabled enrolled current 재원 재원생 재원중 재학 등록 수강 수강중 신규 신입 활성 정상 사용 재직",
  disabled: `inactive toBeDeleted left leaver withdrawn suspended graduated deleted archived
    퇴원 퇴원생 휴원 휴원생 퇴소 탈퇴 졸업 수료 중단 정지 비활성 사용중지 삭제 퇴사 퇴직 휴직`,
  erased: "",
});

/** What exports write where they hide a password, and people where there is none. */
const NO_PASSWORD = /^(?:[*＊•●]+|[-–—]+)$/;

const NO_CLASS = /^(?:[-–—－]|없음|미정|미배정|N\/A)$/;

function passwordOf(cells: Cells<RosterColumn>): string {
  const password = cells.raw("password");
  if (/[\t\r\n]/.test(password)) cells.refuse("broken_password");
  if (password.length > MAX_PASSWORD_LENGTH) {
    cells.refuse("too_long", { column: "password", limit: MAX_PASSWORD_LENGTH });
  }
  return NO_PASSWORD.test(password) ? "" : password;
}

function readRow(cells: Cells<RosterColumn>) {
  const loginId = cells.required("loginId", MAX_LOGIN_ID_LENGTH);
  if (/^\d[.,]\d+E\+\d+$/.test(loginId)) cells.refuse("excel_digits", { column: "loginId" });
  const name = cells.required("name", MAX_NAME_LENGTH);
  if (!cells.raw("role")) cells.refuse("empty_cell", { column: "role" });
  const role = cells.oneOf("role", ROLES);
  const rest = {
    englishName: cells.text("englishName", MAX_NAME_LENGTH),
    class: cells.text("class", MAX_NAME_LENGTH).replace(NO_CLASS, ""),
    password: passwordOf(cells),
    status: cells.oneOf("status", STATUSES),
  };
  return role ? [{ loginId, name, role, ...rest }] : [];
}

type Read = ReturnType<typeof readRow>[number];
export type RosterRow = Read & Placed;

export const rosterFormat: TableFormat<Read> = {
  headings: HEADINGS,
  required: ["loginId", "name", "role", "class"],
  prose: ["name", "class"],
  // In a list of students, a teacher's name is not the row's own.
  arrange(columns, headings) {
    const isTeacher = (at: number) => OF_TEACHER.find(headings[at]?.replace(/[(（].*/s, "") ?? "");
    const hasOwn =
      headings.some((text) => OF_STUDENT.test(text)) ||
      columns.some((column, at) => column === "name" && !isTeacher(at));
    return columns.map((column, at) => (hasOwn && isTeacher(at) ? "" : column));
  },
  isTotal: (cells) => TOTAL.test(cells.find(Boolean) ?? "") && !cells.some(ROLES.find),
  evident(headingsOf): Record<string, string> {
    const headings = [...headingsOf("name"), ...headingsOf("loginId")];
    return headings.some((text) => OF_STUDENT.test(text)) ? { role: "student" } : {};
  },
  read: readRow,
};
