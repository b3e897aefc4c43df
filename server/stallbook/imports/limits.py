"""Limits of an import file."""

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 10_000
# These count empty rows and cells too, which formatting alone can extend far beyond the data.
MAX_SHEET_ROW_COUNT = 100_000
MAX_CELL_COUNT = 1_000_000
# A workbook stores a repeated string once, so its size does not bound the text of its cells.
MAX_CHARACTER_COUNT = 6_000_000
MAX_INFLATED_BYTES = 20 * 1024 * 1024
# Worksheet XML compresses about 10 to 30 times.
MAX_COMPRESSION_RATIO = 100
