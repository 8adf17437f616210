/* Form fields. */
.field {
  display: grid;
  align-content: start;
  gap: 6px;
}

.field > label:not(.checkbox),
legend {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

fieldset {
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 6px;
}

.control {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--background);
}

.page > .field .control {
  background: var(--surface);
}

.control:has([aria-invalid='true']) {
  --focus-color: var(--error);
  border-color: var(--error);
}

.control:focus-within {
  border-color: var(--focus-color, var(--primary));
  box-shadow: 0 0 0 1px var(--focus-color, var(--primary));
}

.control :is(input, select, textarea) {
  flex: 1;
  width: 100%;
  min-height: 50px;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 1rem;
  text-overflow: ellipsis;
}

.control option {
  background: var(--surface);
}

.control input[inputmode='decimal'],
.control input.figure-input {
  font-size: 1.25rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.control ::placeholder {
  color: var(--text-secondary);
}

.control input[type='file'] {
  padding: 8px 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.control ::file-selector-button {
  height: 40px;
  margin-right: 12px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: var(--primary-container);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.affix {
  flex: none;
  color: var(--text-secondary);
  font-size: 1.125rem;
  font-weight: 600;
}

.field-messages:empty {
  display: none;
}

.field-error {
  color: var(--error);
  font-size: 0.8125rem;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
}

.scale {
  display: grid;
  gap: 8px;
}

.scale legend {
  color: var(--text);
  font-size: 0.9375rem;
}

.band {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: start;
  gap: 8px;
}

.band .field > label {
  position: absolute;
  clip-path: inset(50%);
}

.band .control {
  gap: 4px;
  padding: 0 10px;
}

.band .control input.figure-input,
.band .affix {
  font-size: clamp(0.9375rem, 4.4vw, 1.125rem);
}

.band > p {
  padding: 15px 11px;
}

.band-options:not([open]) {
  margin-bottom: -12px;
}

.band-options > p {
  margin-top: 8px;
}

.segmented {
  display: flex;
  padding: 4px;
  border-radius: 14px;
  background: var(--surface-raised);
}

.segmented label {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  border-radius: 11px;
  color: var(--text-secondary);
  font-weight: 600;
  cursor: pointer;
}

.segmented input {
  position: absolute;
  opacity: 0;
}

.segmented label:has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
}

.segmented label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

form:has([name='timing'][value='now']:checked) .when-scheduled,
form:has([name='timing'][value='later']:checked) .when-immediate {
  display: none;
}

.icon-affix {
  display: flex;
}

.options {
  margin: -12px 0;
}

.options[open] {
  margin-bottom: 0;
}

.cited-sources {
  margin-top: -12px;
}

.options[open] + .cited-sources {
  display: none;
}

.checklist {
  max-height: 264px;
  padding: 4px 14px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 14px;
  font-size: 0.875rem;
}

.checklist .checkbox {
  padding: 4px 0;
}
