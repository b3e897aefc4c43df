import {businesses} from './businesses';
import {buyerImport} from './buyerImport';
import {buyers} from './buyers';
import {checkout} from './checkout';
import {common} from './common';
import {dailySummary} from './dailySummary';
import {documents} from './documents';
import {errors} from './errors';
import {payments} from './payments';
import {printing} from './printing';
import {receipts} from './receipts';
import {records} from './records';
import {reports} from './reports';
import {review} from './review';
import {settings} from './settings';
import {signIn} from './signIn';
import {statement} from './statement';
import {sync} from './sync';
import {team} from './team';
import {terms} from './terms';
import {truckloads} from './truckloads';

export const zh = {
  businesses,
  buyerImport,
  buyers,
  checkout,
  common,
  dailySummary,
  documents,
  errors,
  payments,
  printing,
  receipts,
  records,
  reports,
  review,
  settings,
  signIn,
  statement,
  sync,
  team,
  terms,
  truckloads,
};
