import type * as english from '../en/assignment';
import type { Translation } from '../translation';

export const assignment: Translation<typeof english.assignment> = {
  assignDriver: 'Şoför ata',
  noDriver: 'Şoför yok',
  assigned_one: 'Sipariş atandı: {{name}}',
  assigned_other: '{{count}} sipariş atandı: {{name}}',
  unassigned_one: 'Siparişin şoförü kaldırıldı',
  unassigned_other: '{{count}} siparişin şoförü kaldırıldı',
};

export const selection: Translation<typeof english.selection> = {
  start: 'Seç',
  selectAll: 'Tümünü seç',
  clear: 'Temizle',
  count: '{{count}} seçildi',
  hint: 'Birlikte değişecek siparişlere dokunun',
};
