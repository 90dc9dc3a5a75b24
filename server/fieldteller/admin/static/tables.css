/* Tables and their pagination. */

.table-scroll {
  overflow-x: auto;
  outline-offset: -2px;
}
table {
  width: 100%;
  border-collapse: collapse;
}
tr {
  position: relative;
}
th,
td {
  padding: 11px 12px;
}
th {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 1px;
  text-align: left;
  text-transform: uppercase;
  white-space: nowrap;
}
td {
  border-top: 1px solid var(--border);
}
tfoot td {
  background: var(--hover);
  font-weight: 600;
}
:is(th, td):first-child {
  padding-left: var(--card-padding);
}
:is(th, td):last-child {
  padding-right: var(--card-padding);
}
td > .identity {
  min-width: 180px;
}
.time {
  color: var(--secondary);
  font-size: 14px;
  white-space: nowrap;
}
.wrap {
  min-width: 140px;
  overflow-wrap: anywhere;
}
.pagination {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
}

@media (width < 1100px) {
  table {
    font-size: 14px;
  }
  th,
  td {
    padding-inline: 8px;
  }
  th,
  th.number {
    white-space: normal;
  }
  td > .identity {
    min-width: 120px;
  }
  td > .identity > :is(.icon-tile, .avatar) {
    display: none;
  }
}
