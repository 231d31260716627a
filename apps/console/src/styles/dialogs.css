dialog {
  --inset: 20px;
  width: min(30rem, 100vw - 24px);
  max-width: none;
  max-height: calc(100dvh - 24px);
  margin: auto;
  padding: 0;
  border: 1px solid var(--outline);
  border-radius: 16px;
  outline: none;
  background: var(--background);
  color: inherit;
  overscroll-behavior: contain;
  /* A focused field and its note stay clear of the footer. */
  scroll-padding-bottom: 9rem;
}
dialog dialog {
  width: min(22rem, 100vw - 56px);
}
dialog > .stack {
  padding: var(--inset);
}
dialog::backdrop {
  background: var(--scrim);
}

dialog .form-footer {
  margin: 4px calc(-1 * var(--inset)) calc(-1 * var(--inset));
  padding: 12px var(--inset);
  border-top: 1px solid var(--border);
  background: var(--background);
}
/* Stays within reach while a long dialog scrolls, where that leaves room for the fields. */
@media (min-height: 22rem) {
  dialog .form-footer {
    position: sticky;
    bottom: 0;
  }
}
dialog .form-buttons {
  justify-content: end;
}
dialog .banner p {
  font-size: 0.875rem;
}

.scrolling {
  max-height: 40vh;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.scrolling > * + * {
  border-top: 1px solid var(--border);
}

.slip {
  padding: 12px;
  background: var(--card);
}
.slip dl {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: baseline;
  gap: 4px 12px;
  margin-top: 8px;
}
.slip dt {
  color: var(--secondary);
  font-size: 0.875rem;
}
.slip dd {
  font:
    600 1.125rem ui-monospace,
    Consolas,
    monospace;
  user-select: all;
}

/* Keeps its height while a search narrows it. */
.picker {
  height: 34vh;
}
.picker > .check {
  padding: 6px 12px;
}
.picker > .button {
  margin: 12px;
}

@media (max-width: 22rem) {
  dialog {
    --inset: 16px;
    width: calc(100vw - 16px);
  }
  dialog .form-buttons > .button {
    min-width: 4rem;
  }
}
