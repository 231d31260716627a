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

const HEADINGS = synonyms<RosterColumn>({
  loginId:
    "id username userId login studentId 아이디 로그인아이디 로그인ID 학생아이디 학생ID 학번 계정",
  name: "fullName displayName student studentName 이름 성명 한글이름 학생 학생명 학생이름 원생 원생명",
  englishName: "영어이름 영문이름 영어명 영문명 이름영어 이름영문",
  role: "역할 구분 권한 신분",
  class: "classes className 반 반명 반이름 학급 클래스 수강반 소속반",
  password: "pw 비밀번호 비번 암호 패스워드 초기비밀번호",
  status: "상태 재원상태 재원여부 등록상태 재원구분",
});

const ROLES = synonyms({
  student: "학생 원생 수강생 재원생",
  teacher: "instructor 교사 선생님 선생 강사 담임 원어민",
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
    class: cells.text("class", MAX_NAME_LENGTH),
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
  evident(headingsOf): Record<string, string> {
    const headings = [...headingsOf("name"), ...headingsOf("loginId")];
    return headings.some((text) => /student|학생|원생|학번/i.test(text)) ? { role: "student" } : {};
  },
  read: readRow,
};
