import { t } from "@lingui/core/macro";
import { useEffect, useId, useLayoutEffect, useRef, type ReactNode } from "react";
import { Link } from "wouter";
import { Icon, type IconName } from "./icon";

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** The list that this page belongs to. */
  back?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({ title, subtitle, back, actions, children }: PageProps) {
  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => {
    document.title = `${title} · ${t`English Homework`}`;
  });
  useLayoutEffect(() => {
    // Tells screen readers of the new page, unless one of its fields has taken the focus.
    if (!document.activeElement?.closest("main")) heading.current?.focus();
  }, []);

  return (
    <>
      <header className="page-header">
        {back && (
          <Link href={back} className="button plain" aria-label={t`Back`}>
            <Icon name="chevron-back" />
          </Link>
        )}
        <div className="grow">
          <h1 ref={heading} tabIndex={-1}>
            {title}
          </h1>
          {subtitle && <div className="secondary row">{subtitle}</div>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </header>
      {children}
    </>
  );
}

export function Section({ title, actions, children }: Omit<PageProps, "back" | "subtitle">) {
  const id = useId();
  return (
    <section className="stack" aria-labelledby={id}>
      <div className="row">
        <h2 id={id} className="grow">
          {title}
        </h2>
        {actions}
      </div>
      {children}
    </section>
  );
}

/** Says what would be here, and what to do next. */
export function Empty({ icon, children }: { icon: IconName; children: ReactNode }) {
  return (
    <div className="empty">
      <Icon name={icon} />
      <p>{children}</p>
    </div>
  );
}
