import { MAX_TRACK_BYTES, type ManagedItem, type ManagedUnit } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useParams } from "wouter";
import { useRead } from "../../hooks/use-server";
import { http } from "../../services/api";
import { describeFailure } from "../../services/failure-wording";
import { upload, type Watcher } from "../../services/upload";
import { dotted } from "../../services/wording";
import { Button } from "../../ui/button";
import { useDialog } from "../../ui/dialog";
import { AUDIO_FILES, FileButton } from "../../ui/file-button";
import { Loaded } from "../../ui/loaded";
import { Page, Section } from "../../ui/page";
import { Row, Rows } from "../../ui/rows";
import { useSlowWork } from "../../ui/slow-work";
import { Banner, Pill } from "../../ui/status";
import { describeAlternatives } from "../imports/remark-wording";
import { ClipReview } from "./clip-review";
import { ItemDialog } from "./item-dialog";
import { matchClips, type Clip } from "./match-clips";
import { PlayButton } from "./play-button";
import { RemoveUnitDialog } from "./remove-unit-dialog";

export function UnitPage() {
  const { id } = useParams<{ id: string }>();
  const query = useRead("GET /admin/api/units/:id", { params: { id } });
  return <Loaded query={query}>{(unit) => <UnitDetails key={id} unit={unit} />}</Loaded>;
}

async function cutTrack(id: string, track: File, watcher: Watcher): Promise<Clip[]> {
  // A byte past the limit is enough for the server to refuse it.
  const form = { file: new File([track.slice(0, MAX_TRACK_BYTES + 1)], track.name) };
  const cuts = await upload("POST /admin/api/units/:id/cuts", { params: { id }, form }, watcher);
  return cuts.map(({ itemId, mp3 }, index) => {
    const bytes = Uint8Array.from(atob(mp3), (character) => character.charCodeAt(0));
    const name = t`Cut ${{ number: index + 1 }}`;
    return { itemId, file: new File([bytes], name, { type: "audio/mpeg" }) };
  });
}

function UnitDetails({ unit }: { unit: ManagedUnit }) {
  const [clips, setClips] = useState<Clip[]>([]);
  const [dialog, open] = useDialog();
  const cutting = useSlowWork({
    title: t`Cutting the track`,
    hint: t`This takes about two minutes for every ten of its length. Keep this page open.`,
    run: (track: File, watcher) => cutTrack(unit.id, track, watcher),
    onDone: setClips,
  });
  const heading = { title: unit.title, subtitle: unit.textbook, back: "/textbooks" };
  if (clips.length > 0) {
    return (
      <Page key="clips" {...heading}>
        <ClipReview unit={unit} clips={clips} onChange={setClips} />
      </Page>
    );
  }

  const list = (kind: ManagedItem["kind"], title: string) => {
    const items = unit.items.filter((item) => item.kind === kind);
    const edit = (item: ManagedItem) => open((close) => <ItemDialog item={item} onClose={close} />);
    return (
      items.length > 0 && (
        <Section title={title}>
          <Rows>
            {items.map((item) => (
              <ItemRow key={item.id} item={item} onEdit={() => edit(item)} />
            ))}
          </Rows>
        </Section>
      )
    );
  };
  return (
    <Page
      {...heading}
      actions={
        <>
          <FileButton
            icon="musical-notes-outline"
            accept={AUDIO_FILES}
            multiple
            onChoose={(files) => {
              cutting.reset();
              setClips(matchClips(files, unit.items));
            }}
          >
            {t`Upload clips`}
          </FileButton>
          <FileButton
            icon="cut-outline"
            accept={AUDIO_FILES}
            onChoose={([track]) => cutting.start(track)}
          >
            {t`Upload its track`}
          </FileButton>
        </>
      }
    >
      {cutting.error && <Banner tone="danger">{describeFailure(cutting.error)}</Banner>}
      {list("word", t`Words`)}
      {list("sentence", t`Sentences`)}
      <div className="row">
        <Button
          variant="danger"
          icon="trash-outline"
          onClick={() => open((close) => <RemoveUnitDialog unit={unit} onClose={close} />)}
        >{t`Remove this unit`}</Button>
      </div>
      {dialog}
      {cutting.dialog}
    </Page>
  );
}

function ItemRow({ item, onEdit }: { item: ManagedItem; onEdit(): void }) {
  const { id, kind, english: name, translation, alternatives, sayAs, hasClip } = item;
  const load = async () =>
    (await http.get<Blob>(`/admin/api/${kind}s/${id}/audio`, { responseType: "blob" })).data;
  return (
    <Row
      leading={<PlayButton {...{ id, name, load }} />}
      title={name}
      detail={dotted(
        translation,
        alternatives.length > 0 && describeAlternatives(alternatives.join(" | ")),
        sayAs && t`Said as: ${sayAs}`,
      )}
      status={hasClip && <Pill icon="musical-notes-outline">{t`Own clip`}</Pill>}
      controls={
        <Button
          variant="plain"
          icon="create-outline"
          aria-label={t`Edit ${name}`}
          onClick={onEdit}
        />
      }
    />
  );
}
