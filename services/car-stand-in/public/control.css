.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 330px), 1fr));
  gap: 16px;
}

.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  overflow-wrap: anywhere;
}

.spread button {
  flex: none;
}

.buttons {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5rem, 1fr));
  gap: 8px;
  font-size: 0.875rem;
  line-height: 1.15;
}

.buttons button {
  padding: 0 6px;
}

.state {
  flex: none;
  padding: 2px 12px;
  border-radius: 12px;
  background: var(--rule);
  font-weight: 600;
  text-transform: capitalize;
}

.online .state {
  background: var(--action);
  color: var(--on-action);
}

dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 4px 8px;
  font-size: 0.875rem;
  margin-bottom: 8px;
  font-variant-numeric: tabular-nums;
}

dt,
th {
  color: var(--quiet);
  font-weight: 400;
}

dd {
  text-align: right;
}

select {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--ground);
  color: inherit;
  font: inherit;
}

input[type='file'] {
  width: 100%;
  color: var(--quiet);
  font: inherit;
  font-size: 0.875rem;
}

::file-selector-button {
  margin-right: 12px;
}

.log {
  max-height: 420px;
  overflow: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  text-align: left;
  white-space: nowrap;
}

th,
td {
  padding: 6px 12px 6px 0;
}

td {
  border-top: 1px solid var(--rule);
}

.disturbs {
  color: var(--caution);
  font-weight: 600;
}

.failed {
  color: var(--fault);
  font-weight: 600;
}

#notice {
  position: fixed;
  inset: auto 16px 16px;
  max-width: 480px;
  margin: auto;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--ground);
  pointer-events: none;
}

#notice:empty {
  opacity: 0;
}
