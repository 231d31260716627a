import { create, type StoreApi, type UseBoundStore } from "zustand";
import type { UserSession } from "@/services/session/user-session";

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
 * A cache that belongs to whoever is signed in: loaded before their first screen, saved as it
 * changes, and emptied from memory when their session closes.
 */
export function createUserStore<State extends object>(
  options: UserStoreOptions<State>,
): UserStore<State> {
  const { name, version, initial, saved = (state) => state, saveDelayMs = 200 } = options;
  const key = `cache/${name}`;
  const store = create<State>(() => initial);
  let owner: UserSession | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelSave() {
    clearTimeout(timer);
    timer = undefined;
  }

  async function save() {
    cancelSave();
    await owner?.storage.set(key, { version, state: saved(store.getState()) });
  }

  async function load(session: UserSession) {
    // A cache that cannot be read is fetched again.
    const copy = await session.storage
      .get<{ version: number; state: Partial<State> }>(key)
      .catch(() => undefined);
    if (session.closed.aborted) return;
    store.setState({ ...initial, ...(copy?.version === version ? copy.state : null) }, true);
    owner = session;
    session.onClose(() => {
      owner = undefined;
      cancelSave();
      store.setState(initial, true);
    });
  }

  store.subscribe(() => {
    if (owner) timer ??= setTimeout(() => void save().catch(console.warn), saveDelayMs);
  });
  loaders.push(load);
  // A store in a lazily loaded screen is made after the session has opened.
  if (latestSession) void load(latestSession);
  return Object.assign(store, { save });
}
