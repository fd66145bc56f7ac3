import pytest

from tests.asgi_client import send_request

MALFORMED_PARAMETERS = ["x*=bogus''a%ff", "x*=idna''a%ff", "x*=a; x*0=b"]


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("parameter", [*MALFORMED_PARAMETERS, "charset*=utf-8''%00"])
async def test_malformed_content_type_returns_400(parameter):
    headers = [(b"content-type", f"a/b; {parameter}".encode())]

    status, body = await send_request("GET", "/health", headers=headers)

    assert (status, body["code"]) == (400, "bad_request")


@pytest.mark.django_db(transaction=True)
async def test_undecodable_query_string_returns_400():
    status, body = await send_request("GET", "/health", query_string=b"\xff")

    assert (status, body["code"]) == (400, "bad_request")


@pytest.mark.parametrize("parameter", MALFORMED_PARAMETERS)
def test_malformed_accept_header_is_ignored(member_client, parameter):
    assert member_client.get("/me", HTTP_ACCEPT=f"a/b; {parameter}").status_code == 200


@pytest.mark.parametrize("parameter", MALFORMED_PARAMETERS)
def test_malformed_multipart_header_returns_400(member_client, parameter):
    content = f"--b\r\nContent-Disposition: form-data; {parameter}\r\n\r\ntext\r\n--b--\r\n"

    response = member_client.generic(
        "POST", "/me/photo", content, "multipart/form-data; boundary=b"
    )

    assert response.status_code == 400
