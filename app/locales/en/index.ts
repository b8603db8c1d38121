import account from './account.json';
import alerts from './alerts.json';
import auth from './auth.json';
import billing from './billing.json';
import business from './business.json';
import common from './common.json';
import device from './device.json';
import editor from './editor.json';
import jobs from './jobs.json';
import navigation from './navigation.json';
import news from './news.json';
import places from './places.json';
import properties from './properties.json';
import records from './records.json';
import report from './report.json';
import requests from './requests.json';
import search from './search.json';
import stats from './stats.json';
import team from './team.json';

export const en = {
  account,
  alerts,
  auth,
  billing,
  business,
  common,
  device,
  editor,
  jobs,
  navigation,
  news,
  places,
  properties,
  records,
  report,
  requests,
  search,
  stats,
  team,
};
