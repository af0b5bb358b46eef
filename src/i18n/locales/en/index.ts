import auth from './auth.json';
import bills from './bills.json';
import calendar from './calendar.json';
import catalog from './catalog.json';
import clinic from './clinic.json';
import collections from './collections.json';
import common from './common.json';
import consultancies from './consultancies.json';
import documents from './documents.json';
import errors from './errors.json';
import farmers from './farmers.json';
import format from './format.json';
import home from './home.json';
import more from './more.json';
import reports from './reports.json';
import schedules from './schedules.json';
import seasons from './seasons.json';
import spreadsheets from './spreadsheets.json';
import sync from './sync.json';
import tabs from './tabs.json';
import team from './team.json';
import validation from './validation.json';
import visits from './visits.json';

export const en = {
  auth,
  bills,
  calendar,
  catalog,
  clinic,
  collections,
  common,
  consultancies,
  documents,
  errors,
  farmers,
  format,
  home,
  more,
  reports,
  schedules,
  seasons,
  spreadsheets,
  sync,
  tabs,
  team,
  validation,
  visits,
};
