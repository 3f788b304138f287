import type * as english from '../en/plant';
import type { Translation } from '../translation';

export const scanner: Translation<typeof english.scanner> = {
  viewfinder: 'Kamera: etikete doğrultun',
  typeCode: 'Kodu yaz',
  labelCode: 'Etiket kodu',
  codePlaceholder: 'Etiket kodu, örneğin 1042-2',
  submitCode: 'Kodu gir',
  torchOn: 'Feneri aç',
  torchOff: 'Feneri kapat',
  useCamera: 'Kamerayı kullan',
  handheldTitle: 'Okutmaya hazır',
  handheldMessage: 'Etiketi el okuyucusuyla okutun veya kodunu yazın.',
  deniedTitle: 'Kamera izni kapalı',
  deniedMessage: 'Etiket okutmak için ayarlardan izin verin veya kodu yazın.',
  unavailableTitle: 'Kamera kullanılamıyor',
  unavailableMessage: 'Etiketteki kodu yazın veya el okuyucusu kullanın.',
  notSaved: 'Bu okutma kaydedilmedi',
  failures: {
    unreadable: {
      title: 'Bu bir Kirkit etiketi değil',
      message: 'Etiketteki QR kodu okutun veya 1042-2 gibi bir kod yazın.',
    },
    unknown: {
      title: 'Etiket tanınmadı',
      message: 'Bu cihazdaki siparişlerden hiçbirine ait değil. Kodu kontrol edin veya ofise sorun.',
    },
    ambiguous: {
      title: 'Bu kod birden fazla halıda var',
      message: 'Bunun yerine QR kodu okutun.',
    },
    receipt: { title: 'Bu bir fiş', message: 'Halının üzerindeki etiketi okutun.' },
    removed: {
      title: 'Bu halı siparişinde görünmüyor',
      message: 'Silinmiş veya henüz eşitlenmemiş. Kenara ayırın ve ofise sorun.',
    },
  },
};
