import { useRef, type ComponentProps } from "react";
import { Button } from "./button";

interface FileButtonProps extends Omit<ComponentProps<typeof Button>, "onClick"> {
  accept: string;
  multiple?: boolean;
  onChoose(files: [File, ...File[]]): void;
}

export const AUDIO_FILES = "audio/*,.mp3,.m4a,.wav,.opus";

export function FileButton({ accept, multiple, onChoose, ...button }: FileButtonProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button {...button} onClick={() => input.current?.click()} />
      <input
        ref={input}
        type="file"
        hidden
        accept={accept}
        multiple={multiple}
        onChange={({ target }) => {
          const [first, ...others] = target.files ?? [];
          // So that the same file can be chosen again, once it is mended.
          target.value = "";
          if (first) onChoose([first, ...others]);
        }}
      />
    </>
  );
}
