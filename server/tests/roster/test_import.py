from functools import partial

import pytest

from members.models import Member
from tests.api_client import create_client
from tests.concurrency import run_in_parallel
from tests.members.factories import MemberFactory

PHONE = "+13035550177"
ROSTER = "phone,name,company,title,industry\n3035550177,Tobi Okafor,Okafor Law,Partner,Legal"


def import_roster(client, roster_text=ROSTER, *, dry_run=False):
    return client.post("/admin/members/import", {"rosterText": roster_text, "dryRun": dry_run})


def get_statuses(response):
    return [row["status"] for row in response.json()["rows"]]


def build_roster(row_count):
    return "phone\n" + "\n".join(str(3032000000 + index) for index in range(row_count))


def test_preview_returns_normalized_rows(admin_client):
    assert import_roster(admin_client, dry_run=True).json()["rows"] == [
        {
            "lineNumber": 2,
            "phone": PHONE,
            "name": "Tobi Okafor",
            "company": "Okafor Law",
            "title": "Partner",
            "industry": "legal",
            "status": "valid",
            "message": "",
        }
    ]


def test_preview_adds_no_member(admin_client):
    import_roster(admin_client, dry_run=True)

    assert Member.objects.count() == 1


def test_import_stores_every_field(admin_client):
    import_roster(admin_client)

    stored = Member.objects.values_list("name", "company", "title", "industry").get(phone=PHONE)
    assert stored == ("Tobi Okafor", "Okafor Law", "Partner", "legal")


def test_import_with_byte_order_mark_keeps_quoted_name(admin_client):
    import_roster(admin_client, '\ufeffphone,name\r\n3035550177,"Okafor, Tobi"')

    assert Member.objects.get(is_admin=False).name == "Okafor, Tobi"


def test_line_numbers_count_leading_blank_lines(admin_client):
    assert import_roster(admin_client, "\n\n" + ROSTER).json()["rows"][0]["lineNumber"] == 4


def test_invalid_row_does_not_block_valid_rows(admin_client):
    response = import_roster(admin_client, "phone\n555\n3035550177")

    assert get_statuses(response) == ["invalid", "valid"]
    assert Member.objects.get(is_admin=False).phone == PHONE


def test_second_import_reports_duplicates(admin_client):
    import_roster(admin_client)

    assert get_statuses(import_roster(admin_client)) == ["duplicate"]


def test_import_leaves_existing_member_unchanged(admin_client):
    MemberFactory(phone=PHONE, name="T. Okafor")

    import_roster(admin_client)

    assert Member.objects.get(phone=PHONE).name == "T. Okafor"


def test_deactivated_member_row_suggests_reactivation(admin_client):
    MemberFactory(phone=PHONE, status="inactive")

    assert "Reactivate" in import_roster(admin_client).json()["rows"][0]["message"]


def test_repeated_phone_names_first_line(admin_client):
    row = import_roster(admin_client, "phone\n3035550177\n(303) 555-0177").json()["rows"][1]

    assert (row["status"], row["message"]) == ("duplicate", "Same number as line 2.")


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_report_each_member_as_added_once(admin):
    responses = run_in_parallel(
        [partial(import_roster, create_client(admin), build_roster(50)) for _ in range(3)]
    )

    assert sum(get_statuses(response).count("valid") for response in responses) == 50
    assert Member.objects.count() == 51


@pytest.mark.parametrize("row_count", [1, 5000])
def test_import_query_count_is_constant(admin_client, row_count, django_assert_num_queries):
    with django_assert_num_queries(6):
        import_roster(admin_client, build_roster(row_count))


def test_more_than_5000_rows_returns_field_error(admin_client):
    response = import_roster(admin_client, build_roster(5001))

    assert response.json()["fieldErrors"] == {"rosterText": ["Paste at most 5,000 rows at a time."]}
