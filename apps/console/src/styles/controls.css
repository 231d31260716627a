.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 48px;
  min-height: 48px;
  padding: 4px 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: none;
  font: inherit;
  font-weight: 600;
  text-align: center;
  overflow-wrap: break-word;
  cursor: pointer;
}
.button.primary {
  background: linear-gradient(var(--button-top), var(--button-bottom)) border-box
    var(--button-bottom);
  color: var(--on-dark);
}
.button.secondary {
  border-color: var(--track);
  background: var(--chip);
  color: var(--foreground);
}
.button.danger {
  background: var(--danger-tint);
  color: var(--danger-ink);
}
.button.plain {
  padding-inline: 12px;
  color: var(--secondary);
  font-weight: 500;
}
.button.plain:hover {
  background: var(--chip);
  color: var(--foreground);
}
.button:not(.plain, :disabled):hover {
  border-color: var(--outline);
}
@media (max-width: 30rem) {
  .button {
    gap: 4px;
    padding-inline: 10px;
    font-size: 0.875rem;
  }
}
.button:active {
  opacity: 0.7;
}
.button:disabled {
  opacity: 0.45;
  cursor: default;
}

.form-footer {
  margin-top: 4px;
}
.form-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.form-buttons > .button {
  min-width: 5.5rem;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
}
.field label {
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 500;
}
.field .note:not(:empty) {
  margin-top: 6px;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 52px;
  padding: 8px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
  scroll-margin-block: 48px;
}
.field :is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
.field .long-text {
  padding-block: 13px;
  field-sizing: content;
  resize: none;
}
.field ::placeholder {
  color: var(--secondary);
}
.field [aria-invalid="true"] {
  border-color: var(--danger-ink);
}
.field select {
  appearance: none;
  padding-right: 40px;
  background-image:
    linear-gradient(45deg, transparent 50%, var(--secondary) 50%),
    linear-gradient(135deg, var(--secondary) 50%, transparent 50%);
  background-position:
    right 23px center,
    right 18px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.filters > * {
  flex: 1 1 8rem;
}
.filters > :first-child {
  flex: 3 1 18rem;
}

.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 48px;
  min-height: 48px;
  cursor: pointer;
}
.check input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--foreground);
}
