.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.class-card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  border-left-width: 2px;
}
.class-card:hover {
  border-color: var(--outline);
}

.pill {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 10px;
  padding: 12px 16px;
  border-radius: 12px;
}
.banner .grow {
  flex-basis: 11rem;
}
.banner > :is(.button, .row) {
  margin-left: auto;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 16px;
  color: var(--secondary);
  text-align: center;
}
.empty .icon {
  font-size: 2rem;
}

.bar {
  display: flex;
  align-items: center;
  gap: 12px;
  font-variant-numeric: tabular-nums;
}
.bar progress {
  --fill: var(--accent);
  flex: 1;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--track);
  appearance: none;
}
.bar progress[data-full="true"] {
  --fill: var(--done);
}
.bar progress::-webkit-progress-bar {
  background: none;
}
.bar progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--fill);
}
.bar progress::-moz-progress-bar {
  border-radius: 4px;
  background: var(--fill);
}

.rows {
  padding: 0;
  list-style: none;
}
.rows > li {
  position: relative;
  display: flex;
  align-items: center;
  gap: 4px;
  padding-block: 6px;
  border-bottom: 1px solid var(--border);
}
.rows > li:first-child {
  border-top: 1px solid var(--border);
}
.rows > li > .icon {
  margin-inline: 4px;
  color: var(--secondary);
}
/* A pill goes under the text before a control does. */
.row-subject {
  flex: 1 1 7rem;
  min-width: 0;
}
.row-text {
  display: grid;
  flex: 1 1 7rem;
  align-content: center;
  min-height: 48px;
}
a.row-text:hover strong {
  text-decoration: underline;
}
.whole-link a::after {
  content: "";
  position: absolute;
  inset: 0;
}

/* Stays within reach while a long class is ticked. */
.selection {
  position: sticky;
  top: 0;
  z-index: 1;
  padding-block: 4px;
  background: var(--background);
}
.selection .check {
  flex-basis: 7rem;
  gap: 30px;
}
