import { z } from "zod";
import { oneLine } from "./cell-text";
import { keyword } from "./grid";

// Each message follows its column's name: "name is empty".

export function optionalText(maxLength: number) {
  return z
    .string()
    .overwrite(oneLine)
    .max(maxLength, { error: `is longer than ${maxLength} characters`, abort: true })
    .refine(
      (text) => !/^\?[? ]*\?$/.test(text),
      "is only question marks: its letters were lost on saving. Save the original as .xlsx",
    )
    .refine(
      (text) => !/^#(?:NAME\?|REF!|VALUE!|N\/A|DIV\/0!)$/.test(text),
      "holds a spreadsheet error in place of its text",
    );
}

export function requiredText(maxLength: number) {
  return optionalText(maxLength).min(1, { error: "is empty", abort: true });
}

export function oneOf<const Word extends string>(words: [Word, ...Word[]]) {
  return z.string().transform((text, context) => {
    const word = words.find((word) => word === keyword(text));
    if (word) return word;
    const found = text ? `is "${oneLine(text).slice(0, 40)}"` : "is empty";
    context.addIssue(`${found}, but must be ${words.join(" or ")}`);
    return z.NEVER;
  });
}
