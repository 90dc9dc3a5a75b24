const HEX_COLOR = /^#[0-9a-f]{6}$/i;

function setUpDialogs() {
  for (const button of document.querySelectorAll('[data-dialog]')) {
    button.addEventListener('click', () => document.getElementById(button.dataset.dialog).showModal());
  }
}

/** A second click would send a second invitation or start a second import. */
function preventRepeatedSubmission() {
  document.addEventListener('submit', (event) => {
    const { target: form, submitter: button } = event;
    if (form.method !== 'post' || !button || button.formMethod === 'dialog') return;
    if (button.ariaDisabled === 'true') event.preventDefault();
    button.ariaDisabled = 'true';
    if (button.dataset.busyLabel) button.textContent = button.dataset.busyLabel;
  });
}

/** The server ends an idle session. This also takes its personal data off an unattended screen. */
function scheduleIdleRedirect() {
  const timeoutSeconds = Number(document.body.dataset.idleTimeoutSeconds);
  if (timeoutSeconds) setTimeout(() => location.assign('/admin/sign-in'), timeoutSeconds * 1000);
}

/** The server answers an oversized request before it can render the form again. */
function rejectOversizedFiles() {
  for (const input of document.querySelectorAll('[data-max-byte-count]')) {
    const note = document.getElementById(`${input.id}-note`);
    const description = note.textContent;
    input.addEventListener('change', () => {
      const isOversized = input.files[0]?.size > Number(input.dataset.maxByteCount);
      note.textContent = isOversized ? 'That file is too large. Choose a smaller one.' : description;
      note.className = isOversized ? 'field-error' : 'note';
      if (isOversized) input.value = '';
    });
  }
}

function selectUsualMinorUnits() {
  const currencySelect = document.getElementById('currency');
  currencySelect?.addEventListener('change', () => {
    document.getElementById('minor_units').value = currencySelect.selectedOptions[0].dataset.minorUnits;
  });
}

function setUpBrandingPreview() {
  const colorPicker = document.getElementById('color-picker');
  if (!colorPicker) return;
  const { name: nameInput, primary_color: colorInput, logo: logoInput } = colorPicker.form.elements;

  function showColor(color) {
    if (!HEX_COLOR.test(color)) return;
    colorPicker.value = color;
    colorInput.value = color.toUpperCase();
    document.getElementById('brand-stylesheet').href =
      `/admin/brand.css?preview=${encodeURIComponent(color)}`;
  }

  colorPicker.addEventListener('change', () => showColor(colorPicker.value));
  colorInput.addEventListener('input', () => showColor(colorInput.value));
  nameInput.addEventListener('input', () => {
    document.getElementById('preview-name').textContent = nameInput.value;
  });
  logoInput.addEventListener('change', () => {
    const [file] = logoInput.files;
    if (!file) return;
    const image = Object.assign(new Image(), { className: 'logo', alt: '', src: URL.createObjectURL(file) });
    document.getElementById('preview-logo').replaceChildren(image);
  });
}

setUpDialogs();
preventRepeatedSubmission();
scheduleIdleRedirect();
rejectOversizedFiles();
selectUsualMinorUnits();
setUpBrandingPreview();
document.querySelector('[aria-invalid="true"]')?.focus();
