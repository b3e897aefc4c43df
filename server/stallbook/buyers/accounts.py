"""The changes that records make to buyers: balances, last sale and last prices."""

from uuid import UUID

from pydantic import TypeAdapter

from stallbook.buyers.prices import extract_prices, list_recent_sales, select_latest_prices
from stallbook.buyers.schemas import ProductPrice
from stallbook.buyers.unique_names import find_unused_name
from stallbook.errors import InsufficientDepositError, NegativeDepositBalanceError
from stallbook.ledger.balances import BalanceChange
from stallbook.ledger.names import normalize_name
from stallbook.models import buyers
from stallbook.rows import TableRow, get_row, update_row
from stallbook.transactions import BusinessWrite

MAX_LAST_PRICE_COUNT = 24
RECENT_SALE_COUNT = 200

PRICE_LIST = TypeAdapter(list[ProductPrice])


class BuyerAccount:
    """One buyer's state during a write. `row` keeps the values from before the write."""

    def __init__(self, write: BusinessWrite, row: TableRow) -> None:
        self.write = write
        self.row = row
        self.debt_balance: int = row.debt_balance
        self.deposit_balance: int = row.deposit_balance
        self.last_sale_at = row.last_sale_at
        self.last_prices = PRICE_LIST.validate_python(row.last_prices)

    def apply_change(self, change: BalanceChange) -> None:
        # The balance can be negative between the void and the replacement of an edit.
        available_deposit = max(self.deposit_balance, 0)
        if change.deposit_withdrawn > available_deposit:
            raise InsufficientDepositError(
                f"Withdrawal of {change.deposit_withdrawn} exceeds "
                f"depositBalance={available_deposit}",
                {"depositBalance": available_deposit},
            )
        self.debt_balance += change.debt
        self.deposit_balance += change.deposit

    def reverse_change(self, change: BalanceChange) -> None:
        self.debt_balance -= change.debt
        self.deposit_balance -= change.deposit

    def add_sale_to_history(self, sale: TableRow) -> None:
        self.last_sale_at = max(self.last_sale_at or sale.created_at, sale.created_at)
        self.last_prices = select_latest_prices(extract_prices([sale]) + self.last_prices)

    async def reload_sale_history(self) -> None:
        sales = await list_recent_sales(self.write, RECENT_SALE_COUNT, self.row.id)
        self.last_sale_at = sales[0].created_at if sales else None
        self.last_prices = select_latest_prices(extract_prices(sales))

    async def save_changes(self) -> None:
        """Store the state, and restore the buyer if it was deleted."""
        if self.deposit_balance < 0:
            raise NegativeDepositBalanceError(
                f"depositBalance={self.row.deposit_balance} would become {self.deposit_balance}",
                {"depositBalance": self.row.deposit_balance},
            )
        await update_row(
            self.write,
            buyers,
            self.row.id,
            debt_balance=self.debt_balance,
            deposit_balance=self.deposit_balance,
            last_sale_at=self.last_sale_at,
            last_prices=PRICE_LIST.dump_python(
                self.last_prices[:MAX_LAST_PRICE_COUNT], mode="json", by_alias=True
            ),
        )
        if self.row.deleted:
            await self._restore_buyer()

    async def _restore_buyer(self) -> None:
        name = await find_unused_name(self.write, self.row.name)
        values = {"deleted": False, "name": name, "normalized_name": normalize_name(name)}
        await update_row(self.write, buyers, self.row.id, **values)


class BuyerAccounts:
    """The buyers that one write changes.

    They are saved once, at the end, so that the deposit check sees the final state of an edit.
    """

    def __init__(self, write: BusinessWrite) -> None:
        self._write = write
        self._accounts: dict[UUID, BuyerAccount] = {}

    async def load_account(self, buyer_id: UUID) -> BuyerAccount:
        if buyer_id not in self._accounts:
            row = await get_row(self._write, buyers, buyer_id)
            self._accounts[buyer_id] = BuyerAccount(self._write, row)
        return self._accounts[buyer_id]

    async def save_changes(self) -> None:
        for account in self._accounts.values():
            await account.save_changes()
