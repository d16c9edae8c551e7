import catalogue from '@hub/domain/learn/text/en/titles.json';
import account from './account.json';
import common from './common.json';
import errors from './errors.json';
import names from './names.json';
import progress from './progress.json';
import sync from './sync.json';
import tidy from './tidy.json';
import training from './training.json';

export const english = {
  account,
  catalogue,
  common,
  errors,
  names,
  progress,
  sync,
  tidy,
  training,
};
