.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.stack.loose {
  gap: 32px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}
.grow {
  flex: 1 1 0;
  min-width: 0;
}
h2.grow {
  flex-basis: auto;
}
.narrow {
  max-width: 30rem;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 16rem), 1fr));
  gap: 12px;
}

main {
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: 100%;
  min-width: 0;
  max-width: 64rem;
  margin-inline: auto;
  padding: 20px 16px 96px;
}
main.entry {
  max-width: 26rem;
  padding-top: min(10vh, 96px);
}
.entry .form-buttons > * {
  flex: 1;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 4px;
}
.page-header > .grow {
  flex-basis: auto;
}
/* However long the title, it stays beside the way back. */
.page-header > a + .grow {
  max-width: calc(100% - 48px);
}
.page-header > a {
  margin-left: -12px;
}
.page-header h1 + .secondary {
  margin-top: 4px;
}

.sidebar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 8px 8px 4px;
  border-bottom: 1px solid var(--border);
}
.identity {
  display: grid;
  flex: 1 1 9rem;
  padding-inline: 8px;
}
.sidebar nav {
  display: grid;
  flex-basis: 100%;
  order: 1;
  grid-template-columns: repeat(auto-fit, minmax(4.25rem, 1fr));
}
@media (max-width: 31rem) {
  .sidebar nav {
    grid-template-columns: repeat(auto-fit, minmax(max(4.25rem, 25%), 1fr));
  }
}
.sidebar nav a {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: 52px;
  border-radius: 12px;
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 500;
}
.sidebar nav .icon {
  font-size: 1.25rem;
}
.sidebar nav a:is(:hover, [aria-current]) {
  background: var(--chip);
  color: var(--foreground);
}
.sidebar nav a[aria-current] {
  font-weight: 600;
}

@media (min-width: 56rem) {
  .shell {
    display: grid;
    grid-template-columns: 15rem 1fr;
    align-items: start;
  }
  .shell main {
    padding: 32px 40px 96px;
  }
  .sidebar {
    position: sticky;
    top: 0;
    flex-flow: column nowrap;
    align-items: stretch;
    gap: 20px;
    height: 100vh;
    padding: 32px 12px 16px;
    overflow-y: auto;
    border-right: 1px solid var(--border);
    border-bottom: 0;
  }
  .identity {
    flex: none;
    padding-inline: 12px;
  }
  .sidebar nav {
    display: flex;
    flex: 1;
    flex-direction: column;
    order: 0;
    gap: 2px;
  }
  .sidebar nav a,
  .sidebar > .button {
    flex-direction: row;
    justify-content: start;
    gap: 12px;
    min-height: 48px;
    padding-inline: 12px;
    font-size: 1rem;
  }
}

.toasts {
  position: fixed;
  inset: auto 16px 16px;
  display: flex;
  justify-content: center;
  pointer-events: none;
}
.toasts .banner {
  flex-wrap: nowrap;
  max-width: 40rem;
  box-shadow: 0 4px 16px #0003;
}
