"""Invented customers in the neighbourhoods of Kadıköy."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from dev.sample_business import SampleBusiness

# Each entry holds the name, street, neighbourhood, latitude and longitude.
CUSTOMERS = [
    ("Ayşe Yılmaz", "Moda Cd. 14/3", "Moda", 40.9842, 29.0262),
    ("İsmail Kaya", "Lalezar Sk. 8/2", "Fenerbahçe", 40.9722, 29.0431),
    ("Zeynep Demir", "Tütüncü Mehmet Efendi Cd. 61/9", "Göztepe", 40.9778, 29.0634),
    ("Murat Öztürk", "Acıbadem Cd. 112/5", "Acıbadem", 41.0021, 29.0448),
    ("Elif Şahin", "Katip Salih Sk. 23", "Koşuyolu", 41.0068, 29.0362),
    ("Mehmet Çakır", "Ethem Efendi Cd. 47/11", "Erenköy", 40.9731, 29.0768),
    ("Fatma Aksoy", "Plaj Yolu Sk. 19/4", "Caddebostan", 40.9668, 29.0629),
    ("Hüseyin Işık", "Ayşe Çavuş Cd. 30/7", "Suadiye", 40.9627, 29.0842),
    ("Gülşen Erdoğan", "Karakolhane Cd. 52/1", "Yeldeğirmeni", 40.9952, 29.0289),
    ("Burak Yıldız", "Bayar Cd. 78/14", "Kozyatağı", 40.9754, 29.0951),
    ("Selin Korkmaz", "Fahrettin Kerim Gökay Cd. 96/6", "Feneryolu", 40.9861, 29.0512),
    ("Ömer Doğan", "Emin Ali Paşa Cd. 84/3", "Bostancı", 40.9589, 29.0948),
    ("Hatice Kılıç", "Şair Nefi Sk. 11/2", "Moda", 40.9815, 29.0279),
    ("Can Özdemir", "Atatürk Cd. 35/18", "Sahrayıcedit", 40.9842, 29.0826),
    ("Nermin Uçar", "Ressam Salih Erimez Cd. 27/8", "Merdivenköy", 40.9879, 29.0693),
    ("Tolga Şimşek", "Recep Peker Cd. 16/5", "Kızıltoprak", 40.9838, 29.0405),
    ("Sevgi Karaca", "Hızırbey Cd. 140/2", "Fikirtepe", None, None),
    ("Ali Rıza Tekin", "Bahariye Cd. 58/4", "Caferağa", 40.9871, 29.0306),
]
NOTES = {"Ayşe Yılmaz": "Kedisi var, kokusuz şampuan istiyor.", "Mehmet Çakır": "Akşam 18.00'den sonra evde."}
DIRECTIONS = {"Ayşe Yılmaz": "Eczanenin üstü, 3. kat. Asansör yok.", "Burak Yıldız": "B blok, güvenliğe haber verin."}


@dataclass(frozen=True)
class SampleCustomer:
    id: UUID
    address_id: UUID


async def create_sample_customers(sample: SampleBusiness) -> list[SampleCustomer]:
    customers = []
    for index, (name, street, neighbourhood, lat, lng) in enumerate(CUSTOMERS):
        customer = SampleCustomer(uuid4(), uuid4())
        address = {"id": customer.address_id, "label": "Ev", "text": f"{street}, Kadıköy", "lat": lat, "lng": lng}
        await sample.apply_mutation(
            "callcenter",
            "customer.create",
            sample.get_moment(-40, 10),
            id=customer.id,
            name=name,
            phone=f"0532 000 00 {index + 1:02}",
            notes=NOTES.get(name, ""),
            addresses=[address | {"neighbourhood": neighbourhood, "directions": DIRECTIONS.get(name, "")}],
        )
        customers.append(customer)
    return customers
