def test_reply_forbids_http_caching(member_client):
    assert member_client.get("/referrals").headers["Cache-Control"] == "no-store"
