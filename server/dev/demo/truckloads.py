"""Truckloads arrive in rotation, and each is settled when its supplier's next one arrives."""

from datetime import date
from uuid import UUID, uuid4

from dev.demo.business import DemoBusiness
from dev.demo.catalog import GUANGXI, SHOUGUANG, YANTAI, YUNNAN, Supplier
from dev.demo.trade import FEN_PER_YUAN
from stallbook.truckloads.lines import create_settlement_line
from stallbook.truckloads.queries import get_truckload
from stallbook.truckloads.schemas import SettlementLineCreate, TruckloadCreate, TruckloadSettle
from stallbook.truckloads.service import create_truckload, settle_truckload

ARRIVAL_DAYS_AGO = {
    SHOUGUANG: {36, 28, 20, 12, 4},
    GUANGXI: {35, 25, 15, 5},
    YANTAI: {32, 20, 8},
    # Has costs and no sale yet, so its net amount is negative.
    YUNNAN: {0},
}
FIRST_DAY_SUPPLIERS = [SHOUGUANG, GUANGXI, YANTAI]


def list_arriving_suppliers(days_ago: int) -> list[Supplier]:
    return [supplier for supplier, days in ARRIVAL_DAYS_AGO.items() if days_ago in days]


async def receive_truckload(demo: DemoBusiness, supplier: Supplier, arrived_on: date) -> None:
    if supplier in demo.open_truckload_ids:
        await _settle_truckload(demo, demo.open_truckload_ids[supplier])
    request = TruckloadCreate(
        client_id=uuid4(),
        plate=demo.translate(supplier.plate),
        supplier=demo.translate(supplier.name),
        arrived_on=arrived_on,
        commission_basis_points=supplier.commission_basis_points,
    )
    truckload = (await create_truckload(demo.owner, request)).row
    demo.open_truckload_ids[supplier] = truckload.id
    await _add_line(demo, truckload.id, "freight", -demo.random.randrange(1_200, 2_500, 100))
    await _add_line(demo, truckload.id, "unloading", -demo.random.randrange(180, 320, 20))
    if demo.random.random() < 0.3:
        await _add_line(demo, truckload.id, "advance", -2_000)


async def _settle_truckload(demo: DemoBusiness, truckload_id: UUID) -> None:
    await _add_line(demo, truckload_id, "loss", -demo.random.randrange(60, 300, 10))
    if demo.random.random() < 0.4:
        await _add_line(demo, truckload_id, "adjustment", 50)
    truckload = await get_truckload(demo.owner, truckload_id)
    request = TruckloadSettle(expected_net_amount=truckload.net_amount)
    await settle_truckload(demo.owner, truckload_id, request)


async def _add_line(demo: DemoBusiness, truckload_id: UUID, label: str, yuan: int) -> None:
    request = SettlementLineCreate(client_id=uuid4(), label=label, amount=yuan * FEN_PER_YUAN)
    await create_settlement_line(demo.owner, truckload_id, request)
