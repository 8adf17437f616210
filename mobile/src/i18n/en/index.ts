import about from './about.json';
import calculator from './calculator.json';
import calendar from './calendar.json';
import charts from './charts.json';
import common from './common.json';
import engine from './engine.json';
import exchangeRates from './exchange-rates.json';
import home from './home.json';
import learn from './learn.json';
import markets from './markets.json';
import saved from './saved.json';
import household from './tools/household.json';
import investments from './tools/investments.json';
import loans from './tools/loans.json';
import money from './tools/money.json';
import salary from './tools/salary.json';
import tax from './tools/tax.json';
import transport from './tools/transport.json';

/** Strings of the calculators, keyed by tool id, and the strings that tools share. */
export const toolStrings = {
  ...engine,
  ...money,
  ...tax,
  ...salary,
  ...transport,
  ...household,
  ...investments,
  ...loans,
};

/** Strings of the screens. */
export const screenStrings = {
  about,
  calculator,
  calendar,
  charts,
  common,
  exchangeRates,
  home,
  learn,
  markets,
  saved,
};
