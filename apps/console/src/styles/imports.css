.choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr));
  gap: 12px;
}
.choices .stack > .grow {
  flex-basis: auto;
}
.grid.options {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 13rem), 1fr));
}

.sheet {
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.sheet table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  white-space: nowrap;
}
.sheet :is(th, td) {
  padding: 8px 18px;
  text-align: start;
}
.sheet tr > :first-child {
  width: 1%;
  padding-inline: 12px 4px;
  color: var(--secondary);
  font-weight: 400;
}
.sheet thead th {
  padding: 6px 4px;
  font-weight: 600;
}
.sheet tbody tr {
  border-top: 1px solid var(--border);
}
.sheet tr[data-skipped="true"] {
  background: var(--chip);
  color: var(--secondary);
}
.sheet .field {
  min-width: 8.5rem;
}
.sheet [data-unused="true"] select {
  color: var(--secondary);
  font-weight: 400;
  border-style: dashed;
}
.sheet .field select {
  min-height: 48px;
}

.remarks > li {
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 12px;
  padding-block: 10px;
}
.remarks .note {
  min-width: 3.5rem;
}
.remarks:not(:has(.note:not(:empty))) .note {
  display: none;
}
.remarks .grow {
  flex-basis: 12rem;
}

.held .row-text {
  gap: 6px;
  padding-block: 4px;
}

/* Stays within reach under a long list. */
.apply-bar {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 8px;
  padding-block: 12px;
  border-top: 1px solid var(--border);
  background: var(--background);
}
@media (max-width: 30rem) {
  .apply-bar {
    font-size: 0.875rem;
  }
}
html:has(.apply-bar) {
  scroll-padding-bottom: 6rem;
}

.book summary {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  cursor: pointer;
}
.book summary::-webkit-details-marker {
  display: none;
}
.book[open] summary .icon {
  rotate: 90deg;
}

.rows.clips > li {
  align-items: end;
  padding-block: 10px;
}
