import { formatNumber } from './format';
import { i18n, type Language } from './i18n';

/** "350 m", "1.2 km" or "14 km": no more precise than a straight-line estimate is. */
export function formatDistance(distanceM: number, language: Language): string {
  if (distanceM < 995) return `${distanceM < 10 ? distanceM : Math.round(distanceM / 10) * 10}\u00a0m`;
  return `${formatNumber(distanceM / 1000, language, distanceM < 10_000 ? 1 : 0)}\u00a0km`;
}

/** Rounds up to five minutes. */
export function formatDuration(durationS: number, language: Language): string {
  const t = i18n.getFixedT(language);
  const minuteCount = Math.ceil(durationS / 300) * 5;
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  const parts = [
    hours > 0 && t('durations.hours', { hours }),
    (minutes > 0 || hours === 0) && t('durations.minutes', { minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}
