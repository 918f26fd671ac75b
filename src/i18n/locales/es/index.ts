import { auth } from './auth';
import { checklist } from './checklist';
import { common } from './common';
import { notifications } from './notifications';
import { photos } from './photos';
import { reports } from './reports';
import { settings } from './settings';
import { site } from './site';
import { sync } from './sync';
import { tasks } from './tasks';

export const es = {
  auth,
  checklist,
  common,
  notifications,
  photos,
  reports,
  settings,
  site,
  sync,
  tasks,
};
