import catalogue from '@hub/domain/learn/text/en/titles.json';
import account from './account.json';
import common from './common.json';
import errors from './errors.json';
import history from './history.json';
import live from './live.json';
import names from './names.json';
import progress from './progress.json';
import review from './review.json';
import sync from './sync.json';
import tidy from './tidy.json';
import training from './training.json';
import transfer from './transfer.json';

export const english = {
  account,
  catalogue,
  common,
  errors,
  history,
  live,
  names,
  progress,
  review,
  sync,
  tidy,
  training,
  transfer,
};
