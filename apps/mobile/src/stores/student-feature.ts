import { audioFiles } from "@/services/audio/audio-files";
import { playback } from "@/services/audio/playback";
import type { Feature } from "@/services/session/user-session";
import { acceptedNews } from "@/utils/homework/accepted-news";
import { onNewDay } from "./clock-store";
import { dropRuns } from "./draft-store";
import { homeworkServices } from "./homework-store";
import { showToast } from "./toast-store";

export const studentFeature: Feature = {
  async start(session) {
    const { work, downloads } = homeworkServices(session);
    await Promise.all([work.load(), downloads.load()]);

    const catchUp = async () => void (await Promise.all([work.outbox.flush(), work.refresh()]));
    session.live.onCatchUp(catchUp);
    session.live.on("homework:changed", work.refresh);
    session.live.on("progress:updated", work.receive);
    session.onClose(onNewDay(work.refresh));
    session.onClose(playback.stop);
    session.onClose(
      work.state.subscribe(({ homework, fetchedAt }, before) => {
        if (fetchedAt === before.fetchedAt) return;
        dropRuns((key) => !homework?.some(({ id }) => key.startsWith(`${id}/`)));
        void downloads.flush();
      }),
    );
    session.onClose(
      work.state.subscribe(({ homework }, before) => {
        const news = homework && before.homework && acceptedNews(before.homework, homework);
        if (news) showToast(news);
      }),
    );
    void catchUp();
  },

  flush: (session) => homeworkServices(session).work.outbox.flush(),

  countUnsent(session) {
    const { waiting, setAside, unreadable } =
      homeworkServices(session).work.outbox.state.getState();
    return waiting + setAside.length + Number(unreadable);
  },

  wipe: (session) => audioFiles(session.user.id).wipe(),
};
