// Stops rates from being saved under a different date than the one in the date field.

const dateInput = document.querySelector('#day-picker input');
const ratesForm = document.querySelector('#day-picker + form');

dateInput.addEventListener('input', () => {
  if (ratesForm) ratesForm.hidden = dateInput.value !== dateInput.defaultValue;
});
