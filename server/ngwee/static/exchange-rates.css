/* The exchange-rate pages. */
.import-stats {
  grid-template-columns: repeat(2, 1fr);
}
.import-lists {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  gap: 16px 24px;
  align-items: start;
}
.card.folded-list {
  padding: 4px 16px;
}
.folded-list > ul > li:first-child {
  border-top: 0;
}
.folded-list .difference,
.folded-list details > p {
  padding: 10px 0;
}
.folded-list details {
  border-top: 1px solid var(--border);
}
.day-picker {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
  gap: 12px;
}
.day-picker .button {
  min-height: 52px;
  margin-top: 25px;
}
@media (min-width: 600px) {
  .import-stats {
    grid-template-columns: repeat(4, 1fr);
  }
}
