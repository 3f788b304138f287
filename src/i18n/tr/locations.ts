import type * as english from '../en/locations';
import type { Translation } from '../translation';

export const locations: Translation<typeof english.locations> = {
  approximate: 'Yaklaşık konum',
  distanceFromPlant: 'Tesise yaklaşık {{distance}}',
  exact: 'Konum belirlendi',
  findingPosition: 'Konumunuz aranıyor…',
  label: 'Konum',
  link: 'Harita bağlantısı veya koordinat',
  linkErrors: {
    invalidCoordinates: 'Bu koordinatlar geçerli değil. Önce enlemi yazın, örneğin 40.9869, 29.0259.',
    noCoordinates:
      'Bu metinde koordinat yok. Harita uygulamasında yeri işaretleyip koordinatlarını kopyalayın.',
    shortLink:
      'Kısa bağlantıda koordinat bulunmaz. Bağlantıyı açıp koordinatları veya uzun bağlantıyı kopyalayın.',
  },
  mapsAppFailed: 'Harita uygulaması açılamadı',
  pasteLink: 'Bağlantı yapıştır',
  pin: 'Haritada işaretle',
  pinHint: 'İşaretlemek için binanın üzerine dokunun.',
  pinHintWithoutStreets:
    'İşaretlemek için dokunun. Bu haritada sokaklar olmadığından konum yaklaşık olarak kaydedilir.',
  pinMap: 'Konum işaretleme haritası',
  positionDenied: 'Kirkit’in konumunuzu kullanma izni yok.',
  positionUnavailable: 'Konumunuz bulunamadı. Konumu açın veya açık alanda yeniden deneyin.',
  useCentre: '{{neighbourhood}} merkezi (yaklaşık)',
  useMyPosition: 'Konumumu kullan',
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',
};

export const durations: Translation<typeof english.durations> = {
  hours: '{{hours}} sa',
  minutes: '{{minutes}} dk',
};
