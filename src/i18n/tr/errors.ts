import type * as english from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof english.errors> = {
  account_disabled: 'Bu hesap kapatılmış. Yöneticinize başvurun.',
  already_exists: 'Bu kayıt zaten var.',
  amount_exceeds_balance: 'Tutar bakiyeyi aşıyor',
  discount_exceeds_limit: 'Bu indirim yetkinizi aşıyor. Yöneticinize başvurun.',
  email_taken: 'Bu e-posta adresiyle bir hesap zaten var. Giriş yapın.',
  internal_error: 'Sunucuda bir sorun oluştu. Birazdan tekrar deneyin.',
  invalid_credentials: 'E-posta adresi veya şifre hatalı.',
  invalid_data: 'Bazı bilgiler kabul edilmedi. Kontrol edip tekrar deneyin.',
  invalid_stage_move: 'Sipariş bu aşamaya geçirilemez.',
  items_not_measured: 'Teslim etmeden önce tüm ürünleri ölçün.',
  network_unreachable: 'Bağlantı yok. İnternetinizi kontrol edip tekrar deneyin.',
  not_allowed: 'Bu işlem için yetkiniz yok',
  not_authenticated: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
  not_found: 'Kayıt bulunamadı. Silinmiş veya başkasına atanmış olabilir.',
  order_cancelled: 'Bu sipariş iptal edilmiş.',
  read_only:
    'Deneme süreniz veya aboneliğiniz bitti. Abonelik başlayana kadar kayıtlar yalnızca görüntülenebilir.',
  request_too_large: 'Gönderilemeyecek kadar büyük.',
  service_unavailable: 'Sunucu şu an yoğun. Birazdan tekrar deneyin.',
  stage_conflict: 'Bu siparişi başka biri farklı bir aşamaya geçirmiş.',
  timeout: 'Sunucu zamanında yanıt vermedi. Tekrar deneyin.',
  too_many_items: 'Bir siparişte en fazla 200 ürün olabilir.',
  unexpected_error: 'Bir sorun oluştu. Tekrar deneyin.',
  unknown_mutation_type: 'Sunucu bu değişikliği henüz desteklemiyor; güncellenmesi gerekiyor.',
};
