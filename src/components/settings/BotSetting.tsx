export function BotSetting() {
  return null;
}
