import type { ManagedUnit } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { refreshAll } from "../../hooks/use-server";
import { describeFailure } from "../../services/failure-wording";
import { showToast } from "../../services/toasts";
import { upload } from "../../services/upload";
import { dotted } from "../../services/wording";
import { Button } from "../../ui/button";
import { Select } from "../../ui/fields";
import { Section } from "../../ui/page";
import { useSlowWork } from "../../ui/slow-work";
import { Banner } from "../../ui/status";
import type { Clip } from "./match-clips";
import { PlayButton } from "./play-button";

interface ClipReviewProps {
  unit: ManagedUnit;
  clips: Clip[];
  /** With none, the review ends. */
  onChange(clips: Clip[]): void;
}

/** Clips that wait to be heard, dropped or given to another item, before any is stored. */
export function ClipReview({ unit: { id, items }, clips, onChange }: ClipReviewProps) {
  const placed = clips.filter(({ itemId }) => itemId);
  const others = items.filter((item) => !placed.some(({ itemId }) => itemId === item.id));
  const count = placed.length;
  const apply = useSlowWork({
    title: t`Saving the clips`,
    run(_: void, watcher) {
      const itemIds = placed.map(({ itemId }) => itemId).join(",");
      const form = { itemIds, clips: placed.map(({ file }) => file) };
      return upload("POST /admin/api/units/:id/clips", { params: { id }, form }, watcher);
    },
    onDone() {
      showToast(t`Saved, in assigned homework too.`);
      onChange([]);
      return refreshAll();
    },
  });

  const choices = [
    { value: "", label: t`Choose its item` },
    ...items.map((item) => ({ value: item.id, label: item.english })),
  ];
  const give = (given: Clip, itemId: string) =>
    onChange(
      clips.map((clip) => {
        if (clip === given) return { ...clip, itemId };
        return clip.itemId === itemId ? { ...clip, itemId: "" } : clip;
      }),
    );

  return (
    <>
      <Section title={t`Check the clips`}>
        <p className="secondary">{t`Hear each one, and drop any that is wrong. Nothing has changed yet.`}</p>
        <ul className="rows clips" data-unsaved>
          {clips.map((clip, index) => {
            const { file, itemId } = clip;
            const { name } = file;
            return (
              <li key={index}>
                <PlayButton name={name} id={file} load={async () => file} />
                <div className="grow">
                  <Select
                    label={name}
                    choices={choices}
                    value={itemId}
                    onChange={({ target }) => give(clip, target.value)}
                  />
                </div>
                <Button
                  variant="plain"
                  icon="trash-outline"
                  aria-label={t`Drop ${name}`}
                  onClick={() => onChange(clips.filter((other) => other !== clip))}
                />
              </li>
            );
          })}
        </ul>
        {others.length > 0 && (
          <p className="note">
            {t`These keep their sound: ${{ items: dotted(...others.map(({ english }) => english)) }}`}
          </p>
        )}
      </Section>
      <div className="apply-bar">
        {apply.error && <Banner tone="danger">{describeFailure(apply.error)}</Banner>}
        <div className="row">
          <span className="grow" />
          <Button variant="plain" onClick={() => onChange([])}>{t`Cancel`}</Button>
          <Button variant="primary" disabled={count === 0} onClick={() => apply.start()}>
            {plural(count, { one: "Use # clip", other: "Use # clips" })}
          </Button>
        </div>
      </div>
      {apply.dialog}
    </>
  );
}
