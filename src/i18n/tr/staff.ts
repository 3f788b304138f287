import type * as english from '../en/staff';
import type { Translation } from '../translation';

export const staff: Translation<typeof english.staff> = {
  title: 'Personel',
  team: 'Ekip',
  invited: 'Davet edildi, henüz katılmadı',
  deactivated: 'Erişimi kapatılanlar',
  you: 'Siz',
  emptyTitle: 'Ekibinizi davet edin',
  emptyMessage: 'Herkes kendi telefonundan girer ve yalnızca işi için gerekeni görür.',
  invitationsFailed: 'Davetler yüklenemedi.',
  invite: 'Personel davet et',
  sendInvitation: 'Daveti gönder',
  emailHint: 'Bu adresle giriş yapacak',
  emailTaken: 'Bu adresin zaten bir Kirkit hesabı var. Başka bir adres kullanın.',
  role: 'Görev',
  roleDescriptions: {
    field: 'Kendi siparişleri ve rotaları; ödeme alır',
    plant: 'Ölçer, rafa koyar, aşama ilerletir',
    callcenter: 'Tüm sipariş, müşteri ve rotalar; rapor göremez',
    accounting: 'Tahsilat, kasa ve raporlar; aşama değiştiremez',
    admin: 'Personel, fiyatlar ve abonelik dahil her şey',
  },
  invitation: 'Davet',
  emailed: 'Kod, e-postayla {{email}} adresine gider. İsterseniz siz de paylaşabilirsiniz.',
  notEmailed: 'Bu sunucu e-posta gönderemediği için {{email}} adresine ileti gitmedi. Kodu siz paylaşın.',
  codeHint: 'Tek kullanımlıktır. Son geçerlilik: {{time}}',
  shareByWhatsApp: 'WhatsApp ile paylaş',
  shareMessage:
    '{{businessName}} sizi Kirkit\'e davet etti. Uygulamayı açın, "Davet kodum var" düğmesine dokunun ve şu kodu girin: {{code}}',
  revoke: 'Daveti geri çek',
  revokeTitle: 'Davet geri çekilsin mi?',
  revokeMessage: '{{email}} için verilen kod artık çalışmaz.',
  saveRole: 'Görevi kaydet',
  stepDownTitle: 'Yöneticiliği bırakıyor musunuz?',
  stepDownMessage: 'Bu yetkiyi size yalnızca başka bir yönetici geri verebilir.',
  deactivate: 'Erişimi kapat',
  deactivateTitle: '{{name}} için erişim kapatılsın mı?',
  deactivateMessage:
    'Oturumu hemen kapanır, geçmiş kayıtları kalır. Önce telefonundaki bekleyen değişiklikler gönderilsin; açık siparişlerini de başkasına atayın.',
  reactivate: 'Erişimi yeniden aç',
};

export const clipboard: Translation<typeof english.clipboard> = {
  copy: 'Kopyala: {{label}}',
  copied: 'Kopyalandı: {{label}}',
};
