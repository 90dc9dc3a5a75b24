/* The parts that templates/macros/forms.html renders. */

.field {
  min-width: 0;
}
.field > label,
legend {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  font-size: 14px;
  font-weight: 600;
}
.field > p:not(:empty) {
  margin-top: 6px;
}
.field-error {
  color: var(--danger);
  font-size: 14px;
  font-weight: 600;
}
.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
}

.control {
  position: relative;
  display: flex;
  align-items: center;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-control);
  background: white;
}
.control:focus-within {
  border-color: var(--text);
  box-shadow: 0 0 0 1px var(--text);
}
.control-invalid,
.control-invalid:focus-within {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}
.control :is(input, select) {
  width: 100%;
  min-width: 0;
  height: calc(var(--control-height) - 2px);
  padding: 0 14px;
  border: 0;
  border-radius: inherit;
  outline: 0;
  background: none;
}
.control select {
  padding-right: 34px;
  appearance: none;
  text-overflow: ellipsis;
}
.control > .icon {
  position: absolute;
  right: 12px;
  color: var(--secondary);
  font-size: 14px;
  pointer-events: none;
}
.control ::placeholder {
  color: var(--placeholder);
}
.control-prefix {
  margin-right: -6px;
  padding-left: 14px;
  color: var(--secondary);
  font-size: 14px;
  font-weight: 600;
  white-space: nowrap;
}
.control .code-input {
  height: 60px;
  font-size: 26px;
  font-weight: 700;
  letter-spacing: 8px;
  text-align: center;
}
.control input[type='file'] {
  height: auto;
  padding: 5px;
  color: var(--secondary);
}
.control ::file-selector-button {
  height: 34px;
  margin-right: 12px;
  padding: 0 14px;
  border: 0;
  border-radius: 10px;
  background: var(--inset);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.control input[type='color'] {
  flex: none;
  width: 34px;
  height: 34px;
  margin-left: 5px;
  padding: 0;
  cursor: pointer;
}
.control ::-webkit-color-swatch-wrapper {
  padding: 0;
}
.control ::-webkit-color-swatch {
  border: 0;
  border-radius: 10px;
}
.control ::-moz-color-swatch {
  border: 0;
  border-radius: 10px;
}

.options {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0 12px;
  padding: 0;
  border: 0;
}
.options label {
  display: flex;
  gap: 10px;
  padding: 14px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-control);
  background: white;
  cursor: pointer;
}
.options label:has(:checked) {
  border-color: var(--text);
  box-shadow: 0 0 0 1px var(--text);
}
.options input {
  flex: none;
  width: 18px;
  height: 18px;
  margin-top: 2px;
  accent-color: var(--text);
}
.options .note {
  display: block;
}

.form > .banner {
  margin: var(--card-padding) var(--card-padding) 0;
}
.form-section {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 4fr);
  gap: 16px 48px;
  padding: 24px var(--card-padding);
}
.form-section + .form-section,
.form-footer {
  border-top: 1px solid var(--border);
}
.form-footer {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
  padding: 16px var(--card-padding);
}
.form-footer .button {
  min-width: 120px;
}

.filter-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 12px;
  padding: 16px var(--card-padding) 20px;
}
.filter-bar .field {
  flex: 1 1 max(17%, 150px);
}
.filter-bar .actions {
  margin-top: 25px;
}
.filter-bar:has(.field:nth-of-type(6)) .actions {
  flex: 1 1 max(17%, 150px);
}
.filter-bar .actions .button {
  flex: 1;
}

@media (width < 1100px) {
  .form-section {
    grid-template-columns: minmax(0, 1fr);
  }
}
