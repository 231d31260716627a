/** Some tests run the built command, which must be of the source that is under test. */
export async function setup(): Promise<void> {
  await import("./build-speech");
  await import("./build-server");
}
