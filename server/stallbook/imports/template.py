"""The empty workbook that an Owner fills in."""

from stallbook.spreadsheets.languages import Label
from stallbook.spreadsheets.writer import NumberFormat, RowStyle, SheetColumn, SheetWriter

TITLE = Label("客户导入表", "Buyer import")
# The examples are above the header, where the parser reads no buyers.
INSTRUCTIONS = [
    Label(
        "从表头下一行开始，每行填一位客户。只有客户名称必填。",
        "Enter one buyer per row below the header. Only the name is required.",
    ),
    Label(
        "金额以元为单位，如 1200.50。日期如 2026-12-28，不填则记为导入当天。",
        "Amounts are yuan, such as 1200.50. Dates look like 2026-12-28; empty means today.",
    ),
]
COLUMNS = [
    SheetColumn(Label("客户名称", "Name"), width=24),
    SheetColumn(Label("电话", "Phone"), width=18),
    SheetColumn(Label("期初欠款", "Opening debt"), NumberFormat.MONEY),
    SheetColumn(Label("预存款", "Deposit"), NumberFormat.MONEY),
    SheetColumn(Label("欠款日期", "Debt date"), NumberFormat.DATE),
    SheetColumn(Label("备注", "Note"), width=32),
]


def write_template(writer: SheetWriter) -> None:
    writer.start_sheet(TITLE, COLUMNS)
    writer.write_caption(TITLE, RowStyle.TITLE)
    for instruction in INSTRUCTIONS:
        writer.write_caption(instruction)
    writer.write_header()
