import { classColor } from "@english-homework/mobile/src/constants/theme";
import type { ReactNode } from "react";
import { Link } from "wouter";
import { Icon } from "./icon";

interface RowProps {
  title: string;
  detail?: ReactNode;
  /** Makes the title a link. In a row with no controls, the whole row is that link. */
  href?: string;
  leading?: ReactNode;
  /** Pills and figures at the right. */
  status?: ReactNode;
  controls?: ReactNode;
}

export function Rows({ children }: { children: ReactNode }) {
  return <ul className="rows">{children}</ul>;
}

export function Row({ title, detail, href, leading, status, controls }: RowProps) {
  const text = (
    <>
      <strong>{title}</strong>
      {detail && <span className="note">{detail}</span>}
    </>
  );
  const isWholeLink = href && !leading && !controls;
  return (
    <li className={isWholeLink ? "whole-link" : undefined}>
      {leading}
      <div className="row grow">
        <div className="row row-subject">
          {href ? (
            <Link href={href} className="row-text">
              {text}
            </Link>
          ) : (
            <div className="row-text">{text}</div>
          )}
          {status}
        </div>
        {controls && <div className="row">{controls}</div>}
      </div>
      {isWholeLink && <Icon name="chevron-forward" />}
    </li>
  );
}

/** A class's card, with the pastel edge that it has in the app. */
export function ClassCard({
  id,
  name,
  children,
}: {
  id: string;
  name: string;
  children: ReactNode;
}) {
  return (
    <Link
      href={`/classes/${id}`}
      className="card class-card"
      style={{ borderLeftColor: classColor(id) }}
    >
      <div className="row">
        <h3 className="grow">{name}</h3>
        <Icon name="chevron-forward" />
      </div>
      {children}
    </Link>
  );
}
