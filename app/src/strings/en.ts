import achievements from './sections/achievements.json';
import avatar from './sections/avatar.json';
import backup from './sections/backup.json';
import capsules from './sections/capsules.json';
import capture from './sections/capture.json';
import chat from './sections/chat.json';
import common from './sections/common.json';
import diagnostics from './sections/diagnostics.json';
import friends from './sections/friends.json';
import home from './sections/home.json';
import journals from './sections/journals.json';
import keepsake from './sections/keepsake.json';
import life from './sections/life.json';
import memories from './sections/memories.json';
import past from './sections/past.json';
import people from './sections/people.json';
import permissions from './sections/permissions.json';
import places from './sections/places.json';
import plan from './sections/plan.json';
import play from './sections/play.json';
import reminders from './sections/reminders.json';
import search from './sections/search.json';
import settings from './sections/settings.json';
import songs from './sections/songs.json';
import story from './sections/story.json';
import summary from './sections/summary.json';
import transfer from './sections/transfer.json';
import welcome from './sections/welcome.json';

export default {
  achievements,
  avatar,
  backup,
  capsules,
  capture,
  chat,
  common,
  diagnostics,
  friends,
  home,
  journals,
  keepsake,
  life,
  memories,
  past,
  people,
  permissions,
  places,
  plan,
  play,
  reminders,
  search,
  settings,
  songs,
  story,
  summary,
  transfer,
  welcome,
};
