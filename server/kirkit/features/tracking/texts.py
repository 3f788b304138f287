from dataclasses import dataclass

from kirkit.domain.languages import Language
from kirkit.domain.pricing import OrderModule
from kirkit.domain.stages import OrderStage


@dataclass(frozen=True)
class TrackingTexts:
    greeting: str
    order_number: str
    stage_names: dict[OrderStage, str]
    headlines: dict[OrderModule, dict[OrderStage, str]]
    planned_today: str
    planned_tomorrow: str
    planned_on: str
    cancelled_help: str
    refresh_note: str
    unknown_headline: str
    unknown_help: str
    month_names: str


TEXTS = {
    Language.EN: TrackingTexts(
        greeting="Hello {name}",
        order_number="Order #{number}",
        stage_names={
            OrderStage.PICKUP: "Pickup",
            OrderStage.WASHING: "In washing",
            OrderStage.DISTRIBUTION: "Distribution",
            OrderStage.DELIVERED: "Delivered",
            OrderStage.CANCELLED: "Cancelled",
        },
        headlines={
            OrderModule.CARPET: {
                OrderStage.PICKUP: "We are coming for your carpets",
                OrderStage.WASHING: "Your carpets are being washed",
                OrderStage.DISTRIBUTION: "Your carpets are on their way back",
                OrderStage.DELIVERED: "Your carpets are back home",
                OrderStage.CANCELLED: "This order was cancelled",
            },
            OrderModule.UPHOLSTERY: {
                OrderStage.PICKUP: "Your upholstery cleaning is booked",
                OrderStage.WASHING: "Your upholstery is being cleaned",
                OrderStage.DISTRIBUTION: "Your upholstery is clean and nearly with you",
                OrderStage.DELIVERED: "Your upholstery is clean and ready to use",
                OrderStage.CANCELLED: "This order was cancelled",
            },
        },
        planned_today="Planned for today",
        planned_tomorrow="Planned for tomorrow",
        planned_on="Planned for {date}",
        cancelled_help="If you did not expect this, please get in touch with us.",
        refresh_note="This page updates by itself.",
        unknown_headline="We could not find this order",
        unknown_help=(
            "A new order can take a while to appear here. "
            "Check that the link is complete, or scan the label again later."
        ),
        month_names="January February March April May June July August September October November December",
    ),
    Language.TR: TrackingTexts(
        greeting="Merhaba {name}",
        order_number="Sipariş #{number}",
        # Nouns, because a past tense such as "Teslim edildi" would describe an upcoming step as done.
        stage_names={
            OrderStage.PICKUP: "Adresten alım",
            OrderStage.WASHING: "Yıkama",
            OrderStage.DISTRIBUTION: "Dağıtım",
            OrderStage.DELIVERED: "Teslimat",
            OrderStage.CANCELLED: "İptal edildi",
        },
        headlines={
            OrderModule.CARPET: {
                OrderStage.PICKUP: "Halılarınızı almaya geleceğiz",
                OrderStage.WASHING: "Halılarınız yıkanıyor",
                OrderStage.DISTRIBUTION: "Halılarınız size doğru yolda",
                OrderStage.DELIVERED: "Halılarınız teslim edildi",
                OrderStage.CANCELLED: "Bu sipariş iptal edildi",
            },
            OrderModule.UPHOLSTERY: {
                OrderStage.PICKUP: "Koltuk yıkama randevunuz alındı",
                OrderStage.WASHING: "Koltuklarınız yıkanıyor",
                OrderStage.DISTRIBUTION: "Koltuklarınız temizlendi, teslime hazır",
                OrderStage.DELIVERED: "Koltuklarınız tertemiz, güle güle kullanın",
                OrderStage.CANCELLED: "Bu sipariş iptal edildi",
            },
        },
        planned_today="Bugün için planlandı",
        planned_tomorrow="Yarın için planlandı",
        planned_on="{date} için planlandı",
        cancelled_help="Bir yanlışlık olduğunu düşünüyorsanız lütfen bize ulaşın.",
        refresh_note="Bu sayfa kendiliğinden güncellenir.",
        unknown_headline="Bu siparişi bulamadık",
        unknown_help=(
            "Yeni bir siparişin burada görünmesi biraz sürebilir. "
            "Bağlantıyı kontrol edin ya da etiketi daha sonra yeniden okutun."
        ),
        month_names="Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık",
    ),
}
