import pytest

from talking_points.redaction import remove_contact_details


@pytest.mark.parametrize(
    "contact",
    [
        "3035550142",
        "+13035550142",
        "303-555-0142",
        "303.555.0142",
        "303/555-0142",
        "303 - 555 - 0142",
        "303, 555, 0142",
        "(303) 555-0142",
        "+1 (303) 555 0142",
        "555-0142",
        "3 0 3 5 5 5 0 1 4 2",
        "+44 20 7946 0958",
        "303\u2011555\u20130142",
        "\u202d(303)\u00a0555\u200b-0142\u202c",
        "\uff13\uff10\uff13\uff15\uff15\uff15\uff10\uff11\uff14\uff12",
        "three oh three five five five oh one four two",
        "303-555-GOLF",
        "1-800-GOT-ROOF",
        "dan@example.com",
        "Dan.O'Neil+golf@mail.example.co.uk",
        "inés@muñoz.example",
        "dan@gmail",
        "dan @ example.com",
        "dan\uff20example.com",
        "dan(at)example.com",
        "dan [at] example [dot] com",
        "dan dot cho at example dot com",
        "dan at example.com",
        "3035550142@sms.example.com",
    ],
)
def test_contact_detail_is_removed(contact):
    assert remove_contact_details(f"Use {contact} today.") == "Use [removed] today."


@pytest.mark.parametrize(
    "text",
    [
        "Closed $1,250,000 in 2026.",
        "Board chair (2015-2020).",
        "Sets up 401(k) plans for 10 to 100 people.",
        "Open 24/7 at 4100 Fairway Dr.",
        "VP at Summit. Coaches hockey.",
        "Inés Muñoz, Muñoz Arquitectura",
    ],
)
def test_other_text_is_kept(text):
    assert remove_contact_details(text) == text
