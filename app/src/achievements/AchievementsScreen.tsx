export function AchievementsScreen(): null {
  return null;
}
