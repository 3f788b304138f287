import type * as english from '../en/setup';
import type { Translation } from '../translation';

export const setup: Translation<typeof english.setup> = {
  title: 'Kurulum adımları',
  progress: '{{doneCount}} / {{stepCount}} tamam',
  headline: "Kirkit'i hazırlayın",
  message: 'İstediğiniz sırayla yapın. Sipariş almaya hemen başlayabilirsiniz.',
  completeHeadline: 'Her şey hazır',
  completeMessage: "Hepsini Ayarlar'dan değiştirebilirsiniz.",
  hide: 'Siparişler ekranında gösterme',
  steps: {
    details: {
      title: 'Telefon ve adresinizi girin',
      description: 'Fişler ve rota başlangıcı için',
    },
    logo: {
      title: 'Logonuzu ekleyin',
      description: 'Etiket, fiş ve takip sayfası için',
    },
    prices: {
      title: 'Fiyatlarınızı girin',
      description: 'Hazır fiyatları kendinize göre düzenleyin',
    },
    customers: {
      title: 'Müşterilerinizi aktarın',
      description: 'Excel’den, borçlarıyla birlikte',
    },
    staff: {
      title: 'Personelinizi davet edin',
      description: 'İlk kişi katılınca tamamlanır',
    },
    printer: {
      title: 'Yazıcı eşleştirin',
      description: 'Karekodlu etiketleri kapıda yazdırın',
    },
  },
};
