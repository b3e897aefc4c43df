"""The fictional products, suppliers and buyers of the demo businesses. Amounts are fen."""

from dataclasses import dataclass
from enum import Enum, auto

from stallbook.spreadsheets.languages import Label


@dataclass(frozen=True)
class Supplier:
    name: Label
    plate: Label
    commission_basis_points: int | None


@dataclass(frozen=True)
class Product:
    name: Label
    unit: Label
    unit_price: int
    typical_quantity: int
    supplier: Supplier | None = None


class PaymentHabit(Enum):
    PAYS_NOW = auto()
    PREPAYS = auto()
    REPAYS_REGULARLY = auto()
    REPAYS_LATE = auto()


@dataclass(frozen=True)
class BuyerProfile:
    name: Label
    products: tuple[Product, ...]
    daily_sale_probability: float
    habit: PaymentHabit = PaymentHabit.REPAYS_REGULARLY
    note: Label | None = None
    opening_debt: int = 0
    opening_deposit: int = 0


JIN = Label("斤", "jin")
CASE = Label("件", "case")

SHOUGUANG = Supplier(Label("寿光孙国强", "Shouguang Growers"), Label("鲁V·3K582", "SD 3K582"), 600)
GUANGXI = Supplier(Label("荔浦韦建华", "Lipu Citrus Co-op"), Label("桂C·88D16", "GX 88D16"), 500)
YANTAI = Supplier(Label("栖霞田广", "Qixia Orchards"), Label("鲁F·61F20", "SD 61F20"), None)
YUNNAN = Supplier(Label("河口马玉兰", "Hekou Banana Farm"), Label("云G·52A07", "YN 52A07"), 600)

CABBAGE = Product(Label("大白菜", "Napa cabbage"), JIN, 60, 300)
POTATO = Product(Label("土豆", "Potatoes"), JIN, 110, 200)
CELERY = Product(Label("芹菜", "Celery"), JIN, 105, 120, SHOUGUANG)
BROCCOLI = Product(Label("西兰花", "Broccoli"), JIN, 210, 90, SHOUGUANG)
TOMATO = Product(Label("西红柿", "Tomatoes"), JIN, 280, 150, SHOUGUANG)
CUCUMBER = Product(Label("黄瓜", "Cucumbers"), JIN, 300, 110, SHOUGUANG)
APPLE = Product(Label("红富士", "Fuji apples"), JIN, 420, 130, YANTAI)
PEAR = Product(Label("皇冠梨", "Crown pears"), CASE, 5_500, 8, YANTAI)
MANDARIN = Product(Label("砂糖橘", "Mandarins"), CASE, 6_800, 10, GUANGXI)
ORANGE = Product(Label("赣南脐橙", "Navel oranges"), CASE, 7_600, 7, GUANGXI)
STRAWBERRY = Product(Label("草莓", "Strawberries"), JIN, 2_200, 18)
BANANA = Product(Label("香蕉", "Bananas"), CASE, 6_200, 6)
CHERRY = Product(Label("车厘子", "Cherries"), CASE, 28_000, 3)

STAPLES = (CABBAGE, POTATO, TOMATO, CELERY)
GREENS = (TOMATO, CUCUMBER, BROCCOLI, CELERY)
CITRUS = (MANDARIN, ORANGE, BANANA)
ORCHARD_FRUIT = (APPLE, PEAR, MANDARIN)
PREMIUM_FRUIT = (STRAWBERRY, CHERRY, APPLE, ORANGE, MANDARIN)
GROCERY = (TOMATO, CUCUMBER, POTATO, APPLE, BANANA, MANDARIN)

FRUIT_SHOP = BuyerProfile(Label("王姐水果店", "Wang's Fruit Shop"), (*PREMIUM_FRUIT, PEAR), 1)
SUPERMARKET = BuyerProfile(
    Label("惠民超市", "Huimin Supermarket"),
    GROCERY,
    1,
    note=Label("送货到后门，找收货部签字", "Deliver to the back door and get a signature"),
    opening_debt=386_000,
)
CANTEEN = BuyerProfile(
    Label("二中食堂", "No. 2 School Canteen"),
    STAPLES,
    0.9,
    PaymentHabit.PREPAYS,
    opening_deposit=500_000,
)
HOTEL = BuyerProfile(Label("金桥大酒店", "Golden Bridge Hotel"), GROCERY, 0.6, PaymentHabit.PREPAYS)
RESTAURANT = BuyerProfile(Label("湘味小馆", "Hunan Kitchen"), GREENS, 0.7)
# Has only the two scripted sales that add up to ¥305.60.
ROUND_OFF_BUYER = BuyerProfile(Label("城东老王", "Eastside Wang"), STAPLES, 0)

BUYER_PROFILES = [
    FRUIT_SHOP,
    SUPERMARKET,
    CANTEEN,
    HOTEL,
    RESTAURANT,
    ROUND_OFF_BUYER,
    BuyerProfile(Label("西门老王", "West Gate Wang"), STAPLES, 0.6, opening_debt=128_000),
    BuyerProfile(Label("三轮阿强", "Tricycle Qiang"), CITRUS, 0.6, PaymentHabit.PAYS_NOW),
    BuyerProfile(Label("阿堃", "Kun's Cart"), ORCHARD_FRUIT, 0.5),
    BuyerProfile(Label("东门张三哥", "East Gate Zhang"), GREENS, 0.7),
    BuyerProfile(Label("果多多", "Fruit Plenty"), ORCHARD_FRUIT, 0.8),
    BuyerProfile(Label("城南配送", "Southside Delivery"), GREENS, 0.9, opening_debt=529_200),
    BuyerProfile(Label("周阿姨", "Auntie Zhou"), STAPLES, 0.4, PaymentHabit.PAYS_NOW),
    BuyerProfile(Label("邻里生鲜", "Neighbour Fresh"), GROCERY, 0.8),
    BuyerProfile(Label("北街菜场老刘", "North Market Liu"), GREENS, 0.7),
    BuyerProfile(Label("川香火锅", "Sichuan Hotpot"), STAPLES, 0.5),
    BuyerProfile(Label("小马果切", "Ma's Fruit Cups"), PREMIUM_FRUIT, 0.4, PaymentHabit.PAYS_NOW),
    BuyerProfile(Label("阳光幼儿园", "Sunshine Nursery"), ORCHARD_FRUIT, 0.4, PaymentHabit.PREPAYS),
    BuyerProfile(Label("李记饺子馆", "Li's Dumplings"), (CABBAGE, CELERY, CUCUMBER), 0.5),
    BuyerProfile(Label("车站水果摊", "Station Fruit Stand"), CITRUS, 0.6),
    BuyerProfile(Label("胖嫂菜店", "Corner Greengrocer"), GREENS, 0.5, PaymentHabit.PAYS_NOW),
    BuyerProfile(Label("团购小杨", "Yang's Group Buy"), CITRUS, 0.5),
    BuyerProfile(Label("赶集老赵", "Country Fair Zhao"), CITRUS, 0.15, PaymentHabit.REPAYS_LATE),
    BuyerProfile(Label("夜市大刘", "Night Market Liu"), GREENS, 0.15, PaymentHabit.REPAYS_LATE),
    BuyerProfile(
        Label("河西工地食堂", "Riverside Site Canteen"),
        STAPLES,
        0.2,
        PaymentHabit.REPAYS_LATE,
        note=Label("工程款到了再结", "Pays when the contractor is paid"),
        opening_debt=246_000,
    ),
]
