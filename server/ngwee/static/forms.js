// Optional form behaviour. Every console form also works without it.

function hasUnsavedInput(form) {
  return form.dataset.isEdited === 'true' || form.querySelector('[aria-invalid="true"]') !== null;
}

function checkFileSize(input) {
  const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
  input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : '');
  return !isTooLarge || input.reportValidity();
}

document.addEventListener('input', ({ target }) => {
  if (target.form) target.form.dataset.isEdited = 'true';
  if (target.closest('.options')) document.querySelector('.cited-sources')?.remove();
  if (target.dataset.maxBytes) checkFileSize(target);
});

document.addEventListener('submit', (event) => {
  const form = event.target;
  const confirmation = event.submitter?.dataset.confirmation;
  const isAllowed =
    form.ariaBusy !== 'true' &&
    [...form.querySelectorAll('[data-max-bytes]')].every(checkFileSize) &&
    (!confirmation || window.confirm(confirmation));
  if (isAllowed) form.ariaBusy = 'true';
  else event.preventDefault();
});

// Going back, unlike following the link, restores what was typed.
document.querySelector('[data-goes-back]')?.addEventListener('click', (event) => {
  event.preventDefault();
  history.back();
});

window.addEventListener('beforeunload', (event) => {
  const forms = document.querySelectorAll('[data-warns-on-leave]:not([aria-busy="true"])');
  if ([...forms].some(hasUnsavedInput)) {
    event.preventDefault();
    resetBusyForms();
  }
});

function resetBusyForms() {
  for (const form of document.forms) form.ariaBusy = 'false';
}

// The back button can restore a page in its submitted state.
window.addEventListener('pageshow', resetBusyForms);

document.querySelector('[aria-invalid="true"]')?.focus();
