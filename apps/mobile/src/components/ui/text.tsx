import { Platform, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { TABULAR_DIGITS, type Ink } from "@/constants/theme";

const INKS: Record<Ink, string> = {
  default: "text-foreground",
  secondary: "text-secondary",
  neutral: "text-secondary",
  onBright: "text-on-bright",
  onDark: "text-on-dark",
  accent: "text-accent-ink",
  done: "text-done-ink",
  warning: "text-warning-ink",
  danger: "text-danger-ink",
  info: "text-info-ink",
};

const WEIGHTS = {
  regular: "font-normal",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};
type Weight = keyof typeof WEIGHTS;

const VARIANTS = {
  hero: { size: "text-4xl tracking-tight", weight: "bold", tone: "default" },
  title: { size: "text-3xl tracking-tight", weight: "bold", tone: "default" },
  display: { size: "text-2xl", weight: "semibold", tone: "default" },
  heading: { size: "text-xl", weight: "bold", tone: "default" },
  section: { size: "text-lg", weight: "bold", tone: "default" },
  cardTitle: { size: "text-base", weight: "semibold", tone: "default" },
  body: { size: "text-base", weight: "regular", tone: "default" },
  label: { size: "text-sm", weight: "medium", tone: "default" },
  caption: { size: "text-caption", weight: "regular", tone: "secondary" },
  small: { size: "text-xs", weight: "regular", tone: "secondary" },
} satisfies Record<string, { size: string; weight: Weight; tone: Ink }>;

export const HANGUL = /[\uac00-\ud7a3]/;

const inLanguage = (language?: string) =>
  Platform.OS === "web" ? { lang: language } : { accessibilityLanguage: language };

type TextVariant = keyof typeof VARIANTS;

interface SpanProps extends NativeTextProps {
  tone?: Ink;
  weight?: Weight;
  /** For the lesson's English, so that it is spoken as English in any interface language. */
  lang?: "en";
}

export interface TextProps extends SpanProps {
  variant?: TextVariant;
  /** Makes the text a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  /** Digits of one width, for a figure that changes. */
  tabular?: boolean;
}

/** Size, weight and colour come from the props; `className` is for layout and alignment. */
export function Text({
  variant = "body",
  tone,
  weight,
  heading,
  tabular,
  lang,
  className = "",
  ...props
}: TextProps) {
  const look = VARIANTS[variant];
  // Names and translations can be Korean in an English interface too.
  const language = lang ?? (HANGUL.test(String(props.children)) ? "ko" : undefined);
  return (
    <NativeText
      {...(heading && { role: "heading", "aria-level": heading })}
      {...(tabular && { style: TABULAR_DIGITS })}
      {...inLanguage(language)}
      // Korean breaks between its words, not at any syllable: by this on iOS, by a class on the web.
      lineBreakStrategyIOS="hangul-word"
      className={`web:break-keep web:font-sans ${look.size} ${WEIGHTS[weight ?? look.weight]} ${INKS[tone ?? look.tone]} ${className}`}
      {...props}
    />
  );
}

/** Part of a Text. It keeps whatever it does not set. */
export function Span({ tone, weight, lang, className = "", ...props }: SpanProps) {
  return (
    <NativeText
      {...inLanguage(lang)}
      className={`${weight ? WEIGHTS[weight] : ""} ${tone ? INKS[tone] : ""} ${className}`}
      {...props}
    />
  );
}
