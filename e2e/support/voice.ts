import { expect, type Page } from "@playwright/test";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { synthesise } from "../../apps/server/test/support/audio/synthesise";
import { chromiumOptions } from "../../scripts/chromium";
import { test as base } from "./fixtures";

const WAV_HEADER_BYTES = 44;
const WAV_BYTES_PER_SECOND = 32_000;

// Chromium reads this file anew each time the microphone opens. Each worker has its own browser.
const microphoneFile = join(tmpdir(), `english-homework-microphone-${process.pid}.wav`);

export const test = base.extend({
  launchOptions: [
    async ({}, use) => {
      await use(
        chromiumOptions([
          "--use-fake-device-for-media-stream",
          `--use-file-for-fake-audio-capture=${microphoneFile}%noloop`,
        ]),
      );
      await rm(microphoneFile, { force: true });
    },
    { scope: "worker" },
  ],
});

/** Records one take of synthesised speech, or of silence for "", and waits for its outcome. */
export async function say(page: Page, words: string) {
  const wav = await synthesise(words || "Hush");
  await writeFile(microphoneFile, words ? wav : wav.fill(0, WAV_HEADER_BYTES));
  await page.getByRole("button", { name: /^Record( again)?$/ }).click();

  const secondsUsed = async () =>
    20 - parseInt((await page.getByText(/^\d+ s left$/).textContent()) ?? "");
  await expect
    .poll(secondsUsed, { intervals: [100] })
    .toBeGreaterThanOrEqual(wav.length / WAV_BYTES_PER_SECOND + 0.3);
  await page.getByRole("button", { name: "Stop recording" }).click();
  await expect(page.getByTestId("record")).not.toHaveText(/Stop recording|Checking/, {
    timeout: 30_000,
  });
}

/** Presses a play button, and waits until the browser has played the sound to its end. */
export async function expectToPlay(page: Page, press: () => Promise<void>) {
  const played = await page.evaluateHandle(() => {
    const heard = { seconds: 0 };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener("ended", () => (heard.seconds = this.currentTime));
      return play.call(this);
    };
    return heard;
  });
  await press();
  await expect.poll(() => played.evaluate(({ seconds }) => seconds)).toBeGreaterThan(0.5);
}
