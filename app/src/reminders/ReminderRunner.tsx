export function ReminderRunner(): null {
  return null;
}
