def test_get_profile_returns_signed_in_member(member, member_client):
    assert member_client.get("/me").json()["id"] == str(member.id)


def test_get_profile_makes_one_query(member_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        member_client.get("/me")


def test_update_profile_trims_text(member_client):
    response = member_client.patch("/me", {"name": "  Maya Ortiz "})

    assert response.json()["name"] == "Maya Ortiz"


def test_update_profile_stores_null_as_blank(member_client):
    member_client.patch("/me", {"company": "Front Range Realty"})

    assert member_client.patch("/me", {"company": None}).json()["company"] == ""


def test_update_profile_with_blank_name_returns_field_error(member_client):
    response = member_client.patch("/me", {"name": " "})

    assert response.status_code == 400
    assert response.json()["fieldErrors"] == {"name": ["Enter your name."]}


def test_update_profile_with_bio_over_500_characters_returns_400(member_client):
    assert member_client.patch("/me", {"bio": "a" * 501}).status_code == 400


def test_update_profile_cannot_grant_admin(member_client):
    assert member_client.patch("/me", {"isAdmin": True}).json()["isAdmin"] is False


def test_deactivated_member_gets_401(member, member_client):
    member.status = "inactive"
    member.save()

    assert member_client.get("/me").status_code == 401
