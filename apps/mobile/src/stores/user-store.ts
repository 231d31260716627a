import { create, type StoreApi, type UseBoundStore } from "zustand";
import { onForeground } from "@/services/foreground";
import type { UserSession } from "@/services/session/user-session";
import { createSharedValue } from "@/services/storage/shared-value";

interface UserStoreOptions<State> {
  name: string;
  /** Raise it when the saved shape changes. A copy of another version is ignored. */
  version: number;
  /** Data only. Write actions as functions beside the store. */
  initial: State;
  /** The part to keep on disk. All of it by default. */
  saved?: (state: State) => Partial<State>;
  /** Changes are saved together after this long. */
  saveDelayMs?: number;
  /**
   * For drafts, which can't be fetched again. Tabs' changes are merged, except within these keys,
   * and a copy that can't be read is never overwritten.
   */
  draft?: { whole: string[] };
}

type UserStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Saves now, and resolves once the state is on disk. */
  save(): Promise<void>;
};

const loaders: ((session: UserSession) => Promise<void>)[] = [];
let latestSession: UserSession | undefined;

/** Fills every user store from this user's saved copies. */
export async function loadUserStores(session: UserSession): Promise<void> {
  latestSession = session;
  await Promise.all(loaders.map((load) => load(session)));
}

/**
 * A cache or a draft that belongs to whoever is signed in: loaded before their first screen, saved as it
 * changes, and emptied from memory when their session closes.
 */
export function createUserStore<State extends object>(
  options: UserStoreOptions<State>,
): UserStore<State> {
  const { name, version, initial, saved = (state) => state, saveDelayMs = 200, draft } = options;
  const key = `cache/${name}`;
  const store = create<State>(() => initial);
  let write: (() => Promise<void>) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelSave() {
    clearTimeout(timer);
    timer = undefined;
  }

  async function save() {
    cancelSave();
    await write?.();
  }

  /** Each of these fills the store, and gives the way to save it. */
  async function openCache({ storage, closed }: UserSession) {
    // A cache that cannot be read is fetched again.
    const copy = await storage
      .get<{ version: number; state: Partial<State> }>(key)
      .catch(() => undefined);
    if (!closed.aborted && copy?.version === version) store.setState(copy.state);
    return () => storage.set(key, { version, state: saved(store.getState()) });
  }

  async function openDraft({ storage, closed, onClose }: UserSession, whole: string[]) {
    // A write may finish after the session, when the store is already another user's.
    let own = initial;
    onClose(store.subscribe((state) => (own = state)));
    const set = (state: State) => !closed.aborted && store.setState(state, true);
    const sync = createSharedValue({ storage, key, version, initial, whole, get: () => own, set });
    onClose(onForeground(() => void sync().catch(console.warn)));
    await sync().catch(console.warn);
    return sync;
  }

  async function load(session: UserSession) {
    const opening = draft ? openDraft(session, draft.whole) : openCache(session);
    if (session.closed.aborted) return;
    session.onClose(() => {
      write = undefined;
      cancelSave();
      store.setState(initial, true);
    });
    const writer = await opening;
    if (!session.closed.aborted) write = writer;
  }

  store.subscribe(() => {
    if (write) timer ??= setTimeout(() => void save().catch(console.warn), saveDelayMs);
  });
  loaders.push(load);
  // A store in a lazily loaded screen is made after the session has opened.
  if (latestSession) void load(latestSession);
  return Object.assign(store, { save });
}
