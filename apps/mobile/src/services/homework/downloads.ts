import { createStore } from "zustand/vanilla";
import type { Api } from "@/services/api/api";
import { isLinkDown, toApiError } from "@/services/api/api-error";
import { createFlusher } from "@/services/sending/flusher";
import type { KeyValueStorage } from "@/services/storage/device-storage";
import type { AudioFiles } from "@/types/audio";
import type { HomeworkItems } from "@/types/homework";
import { assignmentTakesPrefix } from "@/utils/take-names";
import { createClips } from "./clips";

const VERSION = 1;
const ITEMS = "items/";
/** An empty key that says the items and all their clips are here. */
const COMPLETE = "downloaded/";
/** Leaves most of a browser's six connections free for answers. */
const CLIPS_AT_ONCE = 2;

interface DownloadState {
  /** The assignments that open and play offline. */
  complete: ReadonlySet<string>;
  /** Those whose items are here, perhaps without every clip. */
  withItems: ReadonlySet<string>;
  /** Those that are being fetched or are next in line. */
  underWay: ReadonlySet<string>;
}

export const NO_DOWNLOADS: DownloadState = {
  complete: new Set(),
  withItems: new Set(),
  underWay: new Set(),
};

interface DownloadPlan {
  /** Most urgent first. */
  wanted: string[];
  /** Every assignment on the list. What belongs to none of them is removed. */
  kept: string[];
}

interface DownloadsOptions {
  api: Api;
  storage: KeyValueStorage;
  files: AudioFiles;
  /** Null while the list is unknown. */
  plan: () => DownloadPlan | null;
  /** As the server's list last gave it. It changes when a teacher corrects the items. */
  keyVersionOf: (id: string) => number;
  /** Gets the items that have taken the place of an outdated copy. */
  onCorrected: (id: string, items: HomeworkItems) => void;
}

const audioPathsOf = ({ words, sentences }: HomeworkItems) =>
  [...words, ...sentences].map((item) => item.audioPath);

/** Keeps assignments' items and clips on the device, and fetches them again once corrected. */
export function createDownloads({
  api,
  storage,
  files,
  plan,
  keyVersionOf,
  onCorrected,
}: DownloadsOptions) {
  const state = createStore<DownloadState>(() => NO_DOWNLOADS);
  const clips = createClips(api, files);
  const opened = new Set<string>();
  /** Of the items on the device, so that each refresh need not read them. */
  const keyVersions = new Map<string, number>();

  const idsUnder = async (prefix: string) =>
    (await storage.keys(prefix)).map((key) => key.slice(prefix.length));

  async function load() {
    const stored = async (prefix: string) => new Set(await idsUnder(prefix).catch(() => []));
    const [complete, withItems] = await Promise.all([stored(COMPLETE), stored(ITEMS)]);
    state.setState({ complete, withItems });
  }

  async function storedItems(id: string): Promise<HomeworkItems | undefined> {
    const stored = await storage
      .get<HomeworkItems & { version: number }>(ITEMS + id)
      .catch(() => undefined);
    return stored?.version === VERSION ? stored : undefined;
  }

  async function fetchItems(id: string): Promise<HomeworkItems> {
    const { sentences, words, keyVersion } = await api.call("GET /assignments/:id", {
      params: { id },
    });
    return { sentences, words, keyVersion };
  }

  async function keepItems(id: string, items: HomeworkItems) {
    await storage.set(ITEMS + id, { ...items, version: VERSION });
    keyVersions.set(id, items.keyVersion ?? 0);
  }

  async function isCurrent(id: string): Promise<boolean> {
    if (!keyVersions.has(id)) keyVersions.set(id, (await storedItems(id))?.keyVersion ?? 0);
    return keyVersions.get(id) === keyVersionOf(id);
  }

  const isWhole = async (id: string) => state.getState().complete.has(id) && isCurrent(id);

  async function download(id: string) {
    const stored = await storedItems(id);
    const items = stored && (await isCurrent(id)) ? stored : await fetchItems(id);
    const isCorrected = stored !== undefined && items !== stored;
    // A corrected text or another voice has a new clip, which is not here yet.
    if (isCorrected) await storage.remove([COMPLETE + id]);
    await keepItems(id, items);
    if (isCorrected) onCorrected(id, items);
    await load();
    const paths = audioPathsOf(items);
    const failures: unknown[] = [];
    const work = async () => {
      for (let path; !failures.some(isLinkDown) && (path = paths.shift());) {
        await clips.ensure(path).catch((error: unknown) => failures.push(error));
      }
    };
    await Promise.all(Array.from({ length: CLIPS_AT_ONCE }, work));
    if (failures.length > 0) throw failures.find(isLinkDown) ?? failures[0];
    await storage.set(COMPLETE + id, true);
    await load();
    if (isCorrected) await keepClipsOf(await idsUnder(ITEMS));
  }

  async function keepClipsOf(ids: string[]) {
    const staying = await Promise.all(ids.map(storedItems));
    await clips.keepOnly(staying.flatMap((items) => (items ? audioPathsOf(items) : [])));
  }

  async function prune(kept: string[]) {
    const stored = await idsUnder(ITEMS);
    const stale = stored.filter((id) => !kept.includes(id));
    if (stale.length === 0) return;
    await storage.remove(stale.map((id) => COMPLETE + id));
    await keepClipsOf(kept);
    for (const name of await files.names()) {
      if (stale.some((id) => name.startsWith(assignmentTakesPrefix(id)))) await files.remove(name);
    }
    // Last, so that pruning that was cut short is taken up again.
    await storage.remove(stale.map((id) => ITEMS + id));
  }

  async function followPlan() {
    const { wanted, kept } = plan() ?? {};
    if (!wanted || !kept) return;
    // Past homework is off the list, and may be open for practice.
    await prune([...kept, ...opened]);
    await load();
    const missing = new Set<string>();
    for (const id of [...opened, ...wanted]) {
      if (kept.includes(id) && !(await isWhole(id))) missing.add(id);
    }
    const failures: unknown[] = [];
    state.setState({ underWay: missing });
    for (const id of missing) {
      if (!failures.some(isLinkDown))
        await download(id).catch((error: unknown) => failures.push(error));
    }
    state.setState({ underWay: NO_DOWNLOADS.underWay });
    if (failures.some((error) => toApiError(error).kind !== "noAccess")) throw failures[0];
  }

  const flusher = createFlusher({ send: followPlan });

  return {
    ...flusher,
    state,
    load,
    clipUri: clips.uriOf,
    /** An assignment's items, from the device if they are here. Clips and corrections follow. */
    async open(id: string): Promise<HomeworkItems> {
      opened.add(id);
      void isWhole(id).then((whole) => (whole ? undefined : flusher.flush()));
      const stored = await storedItems(id);
      if (stored) return stored;
      const items = await fetchItems(id);
      await keepItems(id, items).catch(console.warn);
      return items;
    },
  };
}
