import pytest

from stallbook.imports.limits import MAX_ROW_COUNT
from stallbook.imports.parsing import parse_file
from tests.imports.import_files import (
    BUYER_LINES,
    FIRST_LINE,
    HEADER_LINE,
    SAMPLE_CSV,
    SAMPLE_VALUES,
    SECOND_LINE,
    TODAY,
    get_refusal_reason,
    parse_errors,
    parse_values,
)

VARIANTS = {
    "crlf": SAMPLE_CSV.replace("\n", "\r\n"),
    "cr": SAMPLE_CSV.replace("\n", "\r"),
    "semicolons": SAMPLE_CSV.replace(",", ";"),
    "tabs": SAMPLE_CSV.replace(",", "\t"),
    "padded cells": SAMPLE_CSV.replace(",", "\u3000, "),
    "zero-width space": SAMPLE_CSV.replace("阿堃", "阿堃\u200b"),
    "trailing delimiters": SAMPLE_CSV.replace("\n", ",,\n"),
    "quoted amount": SAMPLE_CSV.replace("1200.50", '"￥1,200.50"'),
    "text formula": SAMPLE_CSV.replace("13900000012", '="13900000012"'),
    "title rows": "客户\n日期,2025-01-31\n\n" + SAMPLE_CSV,
    "empty rows": HEADER_LINE + "\n" + FIRST_LINE + ",,,,,\n" + SECOND_LINE,
    "repeated header": HEADER_LINE + FIRST_LINE + HEADER_LINE + SECOND_LINE,
    "divider": SAMPLE_CSV + "-----\n",
    "total row": SAMPLE_CSV + "合 计：,,1200.50,700,,\n",
    "total label in another column": SAMPLE_CSV + ",Total,1200.50,700,,\n",
    "footnote": SAMPLE_CSV + "注：金额单位为元,,,,,\n",
    "english headers": "CUSTOMER,Phone No.,opening_debt,Deposit (¥),Date,Notes\n" + BUYER_LINES,
    "header synonyms": "*姓 名,手机号,欠款金额（元）,预存,欠款日期,说明\n" + BUYER_LINES,
    "reversed columns": "\n".join(
        ",".join(reversed(line.split(","))) for line in SAMPLE_CSV.splitlines()
    ),
    "numbered rows": f"序号,{HEADER_LINE}1,{FIRST_LINE}2,{SECOND_LINE}3,,,,,,\n合计,2人,,1200.50\n",
}


def get_ignored_columns(text):
    columns = parse_file(text.encode(), TODAY).ignored_columns
    return [(column.letter, column.header, column.has_amounts) for column in columns]


def build_name_list(row_count):
    return "\n".join(["name", *(f"buyer {index}" for index in range(row_count))]).encode()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "gbk"])
def test_each_encoding_gives_the_same_rows(encoding):
    assert parse_values(SAMPLE_CSV.encode(encoding)) == SAMPLE_VALUES


@pytest.mark.parametrize("text", VARIANTS.values(), ids=VARIANTS.keys())
def test_each_variant_gives_the_same_rows(text):
    assert parse_values(text.encode()) == SAMPLE_VALUES


def test_gbk_text_with_many_symbols_is_decoded():
    content = "姓名,备注\n①号,★★★★★★！！\n".encode("gbk")

    assert parse_file(content, TODAY).rows[0].name == "①号"


def test_error_names_the_row_number_in_the_file_and_each_column():
    content = "欠款表\n\n姓名,欠款,日期\n\n阿堃,1.234,01/02/2026\n".encode()

    assert parse_errors(content) == [
        (5, "debt", "ambiguous_amount", "1.234"),
        (5, "date", "ambiguous_date", "01/02/2026"),
    ]


def test_amount_without_a_name_is_an_error():
    assert parse_errors("姓名,欠款\n,500\n".encode()) == [(2, "name", "missing_name", "")]


def test_repeated_normalized_name_is_an_error():
    content = "姓名\nＡ１　老王\na1 老王\n".encode()

    assert parse_errors(content) == [(3, "name", "duplicate_name", "a1 老王")]


def test_unquoted_thousands_separator_is_an_error():
    content = "姓名,欠款,预存款\n阿堃,1,200,0\n".encode()

    assert parse_errors(content) == [(2, None, "too_many_cells", "阿堃 | 1 | 200 | 0")]


def test_name_that_starts_with_a_total_label_is_a_buyer():
    rows = parse_file(b"name,debt\nTotal Foods,5\n", TODAY).rows

    assert [row.name for row in rows] == ["Total Foods"]


@pytest.mark.parametrize("label", ["汇总", "总合计", "累计", "总欠款", "合计 2 户", "Total owed"])
def test_total_row_is_skipped(label):
    content = f"姓名,欠款\n老王,100\n老李,200\n{label},300\n".encode()

    assert [row.name for row in parse_file(content, TODAY).rows] == ["老王", "老李"]


@pytest.mark.parametrize("name", ["东区一月汇总", "共 2 户", "Total for January"])
def test_last_row_with_a_total_like_name_is_an_error(name):
    content = f"姓名,欠款\n老王,100\n老李,200\n{name},300\n".encode()

    assert parse_errors(content) == [(4, "name", "possible_total", name)]


@pytest.mark.parametrize("name", ["王总", "总店", "老张"])
def test_last_buyer_whose_debt_equals_the_sum_above_is_new(name):
    content = f"姓名,欠款\n老王,100\n老李,200\n{name},300\n".encode()

    last_row = parse_file(content, TODAY).rows[-1]

    assert (last_row.name, last_row.status) == (name, "new")


@pytest.mark.parametrize(
    ("header", "text"), [("备注", "合计:3车"), ("备注", "合计"), ("货品", "合计:3车")]
)
def test_buyer_row_that_starts_with_a_total_word_is_kept(header, text):
    content = f"{header},姓名,欠款\n{text},老王,100\n".encode()

    assert [row.name for row in parse_file(content, TODAY).rows] == ["老王"]


@pytest.mark.parametrize("header", ["余额", "金额", "欠款(万元)", ""])
def test_money_column_with_an_unknown_header_is_reported(header):
    assert get_ignored_columns(f"姓名,{header}\n阿堃,1.5\n") == [("B", header, True)]


def test_row_numbers_and_text_are_reported_without_amounts():
    expected = [("A", "序号", False), ("C", "地址", False)]

    assert get_ignored_columns("序号,姓名,地址\n1,阿堃,东门\n") == expected


def test_second_note_column_is_reported():
    assert get_ignored_columns("姓名,备注,说明\n阿堃,月底结,三轮车\n") == [("C", "说明", False)]


def test_file_at_the_row_limit_is_accepted():
    assert len(parse_file(build_name_list(MAX_ROW_COUNT), TODAY).rows) == MAX_ROW_COUNT


def test_file_over_the_row_limit_is_refused():
    assert get_refusal_reason(build_name_list(MAX_ROW_COUNT + 1)) == "too_many_rows"


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        pytest.param(b"", "no_header_row", id="empty"),
        pytest.param(BUYER_LINES.encode(), "no_header_row", id="no header"),
        pytest.param(HEADER_LINE.encode(), "no_rows", id="header only"),
        pytest.param(b"name,debt,owed\nA,1,2\n", "duplicate_column", id="two debt columns"),
        pytest.param(b'name,note\nA,"weekly\nB,\n', "unreadable", id="unclosed quote"),
        pytest.param(SAMPLE_CSV.encode("utf-16"), "unsupported_format", id="utf-16"),
        pytest.param(b"\xff\xd8\xff\xe0\x00\x10JFIF", "unsupported_format", id="jpeg"),
    ],
)
def test_unusable_file_is_refused_with_its_reason(content, expected_reason):
    assert get_refusal_reason(content) == expected_reason
