import { NavigationContainer } from "@react-navigation/native";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { ApiError } from "@/services/api/api-error";
import { useFetched } from "./use-fetched";
import { SessionContext } from "./use-session";

const session = { api: {} };

async function mount() {
  const calls = [];
  const load = () => new Promise((resolve, reject) => calls.push({ resolve, reject }));
  const hook = renderHook((key) => useFetched(key, load), {
    initialProps: "a",
    wrapper: ({ children }) => (
      <SessionContext value={session}>
        <NavigationContainer>{children}</NavigationContainer>
      </SessionContext>
    ),
  });
  await waitFor(() => expect(calls).toHaveLength(1));
  return { ...hook, calls };
}

test("a failure keeps the data, and No access removes it", async () => {
  const { result, calls } = await mount();
  await act(async () => calls[0].resolve("first"));
  act(() => result.current.refresh());
  await act(async () => calls[1].reject(new ApiError("timeout")));
  expect(result.current).toMatchObject({
    data: "first",
    error: { kind: "timeout" },
    refreshing: false,
  });

  act(() => result.current.refresh());
  await act(async () => calls[2].reject(new ApiError("noAccess")));
  expect(result.current).toMatchObject({ data: undefined, error: { kind: "noAccess" } });
});

test("an older reply never replaces a newer one, nor shows under another key", async () => {
  const { result, calls, rerender } = await mount();
  act(() => result.current.refresh());
  await act(async () => calls[1].resolve("new"));
  await act(async () => calls[0].resolve("old"));
  expect(result.current.data).toBe("new");

  rerender("b");
  expect(result.current.data).toBeUndefined();
  await act(async () => calls[2].resolve("other"));
  expect(result.current.data).toBe("other");
});
