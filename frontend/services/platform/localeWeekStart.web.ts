interface WeekInfo {
  firstDay: number;
}

// On the web, expo-localization passes on the browser's numbering (7 is Sunday) as if it were its own.
export function localeWeekStart(): number {
  const locale: Intl.Locale & { getWeekInfo?(): WeekInfo; weekInfo?: WeekInfo } = new Intl.Locale(
    navigator.language.split('@')[0] ?? 'en',
  );
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) % 7;
}
