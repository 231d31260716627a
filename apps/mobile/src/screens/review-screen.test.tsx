import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { phoneAudio } from "@/testing/doubles/expo-audio";
import { renderApp } from "@/testing/render-app";
import { sampleRecording, serveRecordings } from "@/testing/sample-recordings";
import { server } from "@/testing/stand-in-server";
import { teacher } from "@/testing/users";

const first = async (name) => (await screen.findAllByRole("button", { name, disabled: false }))[0];

test("each play asks for a fresh link, and a double tap reviews only the oldest recording", async () => {
  const { recordings } = serveRecordings([sampleRecording(1), sampleRecording(2)]);
  let links = 0;
  server.route("GET /recordings/:id/playback", ({ params }) => ({
    url: `https://academy.test/${params.id}/${++links}.m4a`,
  }));
  await renderApp(teacher);
  fireEvent.press(await screen.findByRole("tab", { name: "Review, 2 waiting" }));

  fireEvent.press(await first("Play"));
  await waitFor(() => expect(phoneAudio.players[0]?.playing).toBe(true));
  fireEvent.press(await first("Stop"));
  fireEvent.press(await first("Play"));
  await waitFor(() => expect(phoneAudio.players[1]?.playing).toBe(true));
  expect(phoneAudio.players.map(({ uri }) => uri)).toEqual([
    "https://academy.test/recording-1/1.m4a",
    "https://academy.test/recording-1/2.m4a",
  ]);

  fireEvent.changeText(screen.getAllByLabelText("Comment for Mina Kim")[0], " Well read. ");
  const markReviewed = await first("Mark reviewed");
  // The clock stands still between the two taps, however slow the machine is.
  jest.useFakeTimers();
  fireEvent.press(markReviewed);
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.queryByText("Sentence 1.")).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "Mark reviewed" }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  jest.useRealTimers();

  expect(recordings).toMatchObject([
    { status: "reviewed", comment: "Well read." },
    { status: "submitted" },
  ]);
  expect(phoneAudio.players[1].playing).toBe(false);
});
