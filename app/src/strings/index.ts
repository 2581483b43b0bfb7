import { createInstance } from 'i18next';
import common from './common.json';
import avatar from './avatar.json';
import places from './places.json';
import backup from './backup.json';
import capture from './capture.json';
import reminders from './reminders.json';
import life from './life.json';
import play from './play.json';
import people from './people.json';
import memories from './memories.json';
import search from './search.json';
import capsules from './capsules.json';
import achievements from './achievements.json';
import transfer from './transfer.json';
import friends from './friends.json';
import songs from './songs.json';
import chat from './chat.json';
import plan from './plan.json';
import permissions from './permissions.json';
import welcome from './welcome.json';
import home from './home.json';
import settings from './settings.json';
import summary from './summary.json';

const en = {
  common,
  avatar,
  places,
  backup,
  capture,
  reminders,
  life,
  play,
  people,
  memories,
  search,
  capsules,
  achievements,
  transfer,
  friends,
  songs,
  chat,
  plan,
  permissions,
  welcome,
  home,
  settings,
  summary,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
// Strings only ever go into Text, so escaping them would show the escapes.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
