* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--foreground);
  font: 1rem/1.45 var(--font);
  overflow-wrap: anywhere;
  /* Korean breaks between words, as it does in the app. */
  word-break: keep-all;
}
h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
  outline: none;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}
:is(a, button, input, select, textarea, summary, [tabindex="0"]):focus-visible {
  outline: 2px solid var(--info);
  outline-offset: 2px;
}
.secondary {
  color: var(--secondary);
}
.note {
  color: var(--secondary);
  font-size: 0.875rem;
}
.note.error {
  color: var(--danger-ink);
}

.icon {
  flex: none;
  font: 1.25em/1 Ionicons;
}
.icon::before {
  content: attr(data-glyph);
}

.spinner {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
@media (prefers-reduced-motion: reduce) {
  .spinner {
    animation: none;
  }
}

.tone-neutral {
  color: var(--secondary);
  background: var(--chip);
  outline: 1px solid var(--border);
}
.tone-accent {
  color: var(--accent-ink);
  background: var(--accent-tint);
}
.tone-done {
  color: var(--done-ink);
  background: var(--done-tint);
}
.tone-warning {
  color: var(--warning-ink);
  background: var(--warning-tint);
}
.tone-danger {
  color: var(--danger-ink);
  background: var(--danger-tint);
}
.tone-info {
  color: var(--info-ink);
  background: var(--info-tint);
}
