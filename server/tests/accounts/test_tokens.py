from accounts.tokens import revoke_tokens
from tests.accounts.helpers import post_verify, receive_code
from tests.api_client import create_client


def test_sign_out_revokes_its_token(member_client):
    assert member_client.post("/auth/sign-out").status_code == 204
    assert member_client.get("/me").status_code == 401


def test_sign_out_keeps_other_phone_signed_in(member, member_client):
    create_client(member).post("/auth/sign-out")

    assert member_client.get("/me").status_code == 200


def test_revoke_tokens_signs_out_every_phone(member):
    clients = [create_client(member), create_client(member)]

    revoke_tokens(member=member)

    assert [client.get("/me").status_code for client in clients] == [401, 401]


def test_revoke_tokens_keeps_other_members_signed_in(member, admin_client):
    revoke_tokens(member=member)

    assert admin_client.get("/me").status_code == 200


def test_revoke_tokens_ends_outstanding_code(member):
    code = receive_code(member)

    revoke_tokens(member=member)

    assert post_verify(member.phone, code).status_code == 401
