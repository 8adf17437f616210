/* Cards, pills, notices and buttons. */
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.card-highlight {
  border-color: transparent;
  background: var(--primary-container);
}

.standalone .card,
.card-highlight {
  padding: 20px;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--tone-container);
  color: var(--tone);
}

.pill {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
}

.pill-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.875rem;
}

.notice > div {
  display: grid;
  flex: 1;
  gap: 8px;
}

.notice a {
  color: inherit;
  text-decoration: underline;
}

.notice ul {
  display: grid;
  gap: 4px;
  padding-left: 16px;
  list-style: disc;
}

.card.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 20px;
  text-align: center;
}

.empty-state .tile {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  border-radius: 16px;
}

.empty-state .tile .icon {
  width: 28px;
  height: 28px;
}

.empty-state p {
  max-width: 40ch;
}

.empty-state .button {
  margin-top: 12px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--surface-raised);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}

.button-primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button-danger {
  color: var(--error);
}

.card-highlight .button:not(.button-primary),
.notice .button {
  background: var(--surface);
}

.button:hover {
  filter: brightness(1.06);
}

.button:active,
.tab-bar a:active,
.button:disabled,
[aria-busy='true'] .button {
  opacity: 0.65;
}

.button-form {
  display: grid;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(76px, 1fr));
  gap: 8px;
}

.stats > div {
  display: grid;
  align-content: start;
  padding: 12px 8px;
  border-radius: 12px;
  background: var(--surface-raised);
  text-align: center;
}

.stats strong {
  font-size: 1.25rem;
  font-variant-numeric: tabular-nums;
}

.pagination {
  display: flex;
  align-items: center;
  gap: 8px;
}

.pagination .caption {
  flex: 1;
}

progress {
  width: 100%;
  height: 10px;
  overflow: hidden;
  border: 0;
  border-radius: 5px;
  background: var(--surface-raised);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--primary);
}

progress::-moz-progress-bar {
  background: var(--primary);
}

summary {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 48px;
  color: var(--primary);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

details[open] > summary > .icon {
  rotate: 180deg;
}

@media (max-width: 599px) {
  .button-row > * {
    flex: 1 1 auto;
  }
}
