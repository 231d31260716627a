import { academyDay } from "@english-homework/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { appState } from "@/testing/doubles/app-state";
import { renderApp } from "@/testing/render-app";
import { sampleSchool } from "@/testing/sample-school";
import { server } from "@/testing/stand-in-server";
import { teacher } from "@/testing/users";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

// As the module does, it leaves the PDF in the cache folder under a name of its own.
jest.mock("expo-print", () => ({
  async printToFileAsync({ html }) {
    const { File, Paths } = require("expo-file-system");
    const file = new File(Paths.cache, "made-by-print.pdf");
    file.create();
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  },
}));

const summary = {
  assigned: 12,
  finished: 1,
  onTime: 1,
  stillOpen: 0,
  averageScore: 93,
  skills: { vocab: 93 },
};

async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function openSchool() {
  const today = academyDay(Date.now(), teacher.timeZone);
  const school = sampleSchool(today);
  server.route("GET /classes", school.overviews);
  await renderApp(teacher);
  await screen.findByText("Live");
  return { school, today };
}

test("Home and the class move with each event, and catch up on return to the foreground", async () => {
  const { school } = await openSchool();
  const fetches = server.count("GET /classes");

  act(() => server.emit("progress:updated", school.answer("maple", "mina")));
  await screen.findByLabelText("Maple, completion: 5%");
  expect(screen.getByLabelText("Pine, completion: 0%")).toBeTruthy();

  await press(/Maple/);
  await screen.findByText(/^Vocabulary 1 \/ 5/);
  act(() => server.emit("progress:updated", school.answer("maple", "mina")));
  await screen.findByText(/^Vocabulary 2 \/ 5/);
  expect(server.count("GET /classes")).toBe(fetches);

  act(() => appState.set("background"));
  school.answer("maple", "mina");
  act(() => appState.set("active"));
  await screen.findByText(/^Vocabulary 3 \/ 5/);
});

test("the class is exported through the share sheet, and a row opens the student's report", async () => {
  const { today } = await openSchool();
  server.route("GET /students/:id/report", ({ params }) => ({
    student: { id: params.id, displayName: "Mina Kim" },
    classId: "maple",
    summary,
    assignments: [],
    wrongItems: [],
    hardSentences: [
      { sentenceId: "tea", english: "I like tea.", averageScore: 40, failedTakes: 3 },
    ],
    trend: [{ date: today, score: 80 }],
  }));

  await press(/Maple/);
  await press("Class options");
  await press(/Export as CSV/);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/Maple-Due-today\.csv$/),
      expect.objectContaining({ mimeType: "text/csv" }),
    ),
  );

  await press(/Mina Kim/);
  await screen.findByText("I like tea.");
  await screen.findByLabelText(/^Chart of 1 score/);

  const student = { id: "mina", displayName: "Mina Kim" };
  const lists = { trend: [], words: [], sentences: [] };
  server.route("GET /classes/:id/parent-reports", ({ query: { from, to } }) => ({
    ...{ from, to, previous: { from, to } },
    reports: [{ student, className: "Maple", summary, previousSkills: {}, comment: "", ...lists }],
  }));
  await press("Report for parents");
  await press("Share as PDF");
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  const [uri, { mimeType }] = shareAsync.mock.calls[1];
  expect([uri, mimeType]).toEqual([expect.stringMatching(/Mina-Kim.*\.pdf$/), "application/pdf"]);
  expect(await new File(uri).text()).toContain("1 / 12");
});

test("homework is assigned for a day picked on the calendar", async () => {
  const { today } = await openSchool();
  const unit = { id: "unit", order: 1, title: "At the market", wordCount: 0, sentenceCount: 4 };
  server.route("GET /textbooks", () => [{ id: "book", title: "Everyday English", units: [unit] }]);
  server.route("GET /classes/:id/plans", () => ({
    units: [],
    last: null,
    weekdays: null,
    upcoming: [],
    plans: [],
  }));
  server.route("POST /plans", () => [{ classId: "pine", unitId: unit.id, title: unit.title }]);

  await press("Assign", "tab");
  await press("Pine", "checkbox");
  await press(/Dictation/, "checkbox");
  await press(/today/);
  await press(/^\w+ 15 /, "radio");
  await press("Assign");

  await screen.findByText("At the market assigned to Pine");
  expect(server.requests.find((request) => request.line === "POST /plans").body).toMatchObject({
    id: expect.any(String),
    classIds: ["pine"],
    unitIds: ["unit"],
    activityTypes: ["fillBlank", "composition", "speaking"],
    firstDate: `${today.slice(0, 8)}15`,
  });
});

test("the gradebook draws the cells in sight, more as it scrolls, and goes to the share sheet", async () => {
  const { today } = await openSchool();
  const assignments = Array.from({ length: 60 }, (_, n) => ({
    id: `a${n}`,
    title: `Unit ${n}.`,
    dueDate: today,
  }));
  const cells = assignments.map(({ id }) => ({
    assignmentId: id,
    outcome: "late",
    score: 90,
    completion: 100,
  }));
  const figures = { completion: 100, onTimeShare: 0, averageScore: 90 };
  const students = [
    { id: "mina", loginId: "mina", displayName: "Mina Kim", leftOn: null, ...figures, cells },
  ];
  server.route("GET /classes/:id/gradebook", () => ({ assignments, students }));

  await press(/Maple/);
  await press("Class options");
  await press("Gradebook");
  await screen.findByLabelText(/^Mina Kim · Unit 59\..*90 · Late/);
  expect(screen.queryByLabelText(/^Mina Kim · Unit 0\./)).toBeNull();
  fireEvent.scroll(screen.getByTestId("grid-body"), {
    nativeEvent: { contentOffset: { x: 10_000, y: 0 } },
  });
  await screen.findByLabelText(/^Mina Kim · Unit 0\./);

  await press("Export as CSV");
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringContaining(`${today}-Maple.csv`),
      expect.anything(),
    ),
  );
});
