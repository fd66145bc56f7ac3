import csv
import io

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from roster.parsing import parse_roster
from roster.records import RosterError

PHONE = "+13035550177"


def parse_single_row(roster_text):
    [row] = parse_roster(roster_text)
    return row


@pytest.mark.parametrize(
    "roster_text",
    [
        "name\tphone\nTobi Okafor\t3035550177",
        "name;phone\rTobi Okafor;3035550177",
        "MOBILE PHONE,Full_Name\n3035550177,Tobi Okafor",
        "Cell #,Player\n3035550177,Tobi Okafor",
        "Phone Number (required),Name*\n3035550177,Tobi Okafor",
        "Last Name,First Name,Cell\nOkafor,Tobi,3035550177",
        "Name,Surname,Cell\nTobi,Okafor,3035550177",
        "Name,Last Name,Cell\nTobi Okafor,Okafor,3035550177",
        "Phone,Mobile,Name\n3035550100,3035550177,Tobi Okafor",
        "Email,Name,Handicap,Phone\ntobi@example.com,Tobi Okafor,12,3035550177",
        "League roster; spring, 2027\n\nname\tphone\n\t\nTobi Okafor\t3035550177\n\n",
        "sep=;\nname;phone\nTobi Okafor;3035550177",
        'name , phone\n "Tobi\u00a0 Okafor", \u202d3035550177\u202c',
        'name,phone,notes\n"Tobi\nOkafor",3035550177,"Left-handed,\nwalks"',
        "name,phone,company\nTobi Okafor,3035550177",
        "name,phone\nTobi Okafor,3035550177,,",
        "Tobi Okafor,3035550177",
        "1\t3035550177\tTobi Okafor\ttobi@example.com",
        "Tobi Okafor - (303) 555-0177",
    ],
)
def test_layout_yields_name_and_phone(roster_text):
    row = parse_single_row(roster_text)

    assert (row.name, row.phone, row.status) == ("Tobi Okafor", PHONE, "valid")


@pytest.mark.parametrize(
    "text",
    ["1 303.555.0177", "+1 303 555 0177", "3035550177.0", "'3035550177", "303-555-0177 (cell)"],
)
def test_phone_is_normalized(text):
    assert parse_single_row(f"phone\n{text}").phone == PHONE


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("", "Add a mobile number."),
        ("555-0177", "“555-0177” isn't a mobile number."),
        ("303-555-0177 x12", "isn't a mobile number."),
        ("303-555-0177 / 720-555-0100", "Enter one number"),
        ("3.0355501E+09", "Format the column as text"),
    ],
)
def test_invalid_phone_is_explained(text, message):
    row = parse_single_row(f"name,phone\nTobi,{text}")

    assert row.status == "invalid"
    assert message in row.message


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("REAL ESTATE", "real_estate"),
        ("real_estate", "real_estate"),
        ("Construction and Trades", "construction_trades"),
        ("Non-profit", "nonprofit"),
        ("Finance", "financial_services"),
        ("", "other"),
    ],
)
def test_known_industry_has_no_message(text, expected):
    row = parse_single_row(f"phone,industry\n3035550177,{text}")

    assert (row.industry, row.message) == (expected, "")


def test_unknown_industry_becomes_other_with_message():
    row = parse_single_row("phone,industry\n3035550177,Aerospace")

    assert (row.status, row.industry) == ("valid", "other")
    assert row.message == "“Aerospace” isn't a listed industry, so it becomes Other."


def test_job_title_column_is_preferred_to_title():
    assert parse_single_row("Title,Phone,Job Title\nDr.,3035550177,Dentist").title == "Dentist"


def test_overlong_name_is_invalid():
    assert parse_single_row(f"phone,name\n3035550177,{'a' * 101}").status == "invalid"


def test_unquoted_comma_is_invalid():
    row = parse_single_row("phone,name\n3035550177,Okafor, Tobi")

    assert row.status == "invalid"
    assert "“Tobi” has no column heading" in row.message


def test_line_number_is_first_line_of_record():
    rows = parse_roster('Roster\n\nphone,notes\n3035550177,"a\nb"\n\n3035550178,c')

    assert [row.line_number for row in rows] == [4, 7]


def test_second_header_applies_to_rows_below_it():
    rows = parse_roster("phone,name\n3035550177,Tobi\nname,phone\nMaya,3035550178")

    assert [row.name for row in rows] == ["Tobi", "Maya"]


def test_mobile_as_value_is_not_header():
    rows = parse_roster("name,phone,city\nTobi,,Mobile\nMaya,3035550178,Mobile")

    assert [(row.name, row.status) for row in rows] == [("Tobi", "invalid"), ("Maya", "valid")]


def test_member_above_header_is_reported():
    rows = parse_roster("3035550177,Tobi\nphone,name\n3035550178,Maya")

    assert [row.status for row in rows] == ["invalid", "valid"]


def test_phone_list_without_header_is_accepted():
    rows = parse_roster("303-555-0177\n555\n303-555-0178")

    assert [row.status for row in rows] == ["valid", "invalid", "valid"]


def test_industry_column_without_header_is_recognized():
    assert parse_single_row("Legal;Tobi;3035550177").industry == "legal"


@pytest.mark.parametrize(
    ("roster_text", "message"),
    [
        ("Tobi,Acme,3035550177", "“Acme” on line 1 is. Add a first line"),
        ("Tobi,3035550177,3035550178", "“3035550178” on line 1 is. Add a first line"),
        ("3035550177,Legal\n3035550178,Aerospace", "“Aerospace” on line 2 is. Add a first line"),
        ("phone,Phone\n3035550177,3035550178", "Line 1 has more than one “phone” column"),
        ("name,email\nTobi,tobi@example.com", "no mobile numbers. Line 1 reads “name, email”"),
        ('phone,name\n3035550177,"Tobi\n3035550178,Maya', "Line 2, .* isn't closed"),
        ('name,company,phone\nTobi,",3035550177\nMaya,",3035550178', "Line 2, .* isn't closed"),
        ('phone,name\n3035550177,"Tobi', "Line 2, .* isn't closed"),
        ("phone,name", "Paste the members' rows"),
        (" \n,,\n", "Paste your roster"),
    ],
)
def test_unusable_roster_is_refused_with_advice(roster_text, message):
    with pytest.raises(RosterError, match=message):
        parse_roster(roster_text)


@settings(derandomize=True, database=None, deadline=None)
@given(
    name=st.text("ab\u00e9,;'\"", min_size=1, max_size=20),
    delimiter=st.sampled_from("\t,;"),
    quoting=st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
)
def test_name_written_by_csv_writer_is_read_intact(name, delimiter, quoting):
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter, quoting=quoting)
    writer.writerows([["name", "phone"], [name, PHONE]])

    assert parse_single_row(output.getvalue()).name == name
