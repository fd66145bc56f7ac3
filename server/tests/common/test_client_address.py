import pytest

from common.client_address import get_client_address


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_address"),
    [
        (0, "198.51.100.1", "192.0.2.9"),
        (1, "203.0.113.5, 198.51.100.1", "198.51.100.1"),
        (2, "203.0.113.5, 198.51.100.1, 192.0.2.8", "198.51.100.1"),
        (1, "", "192.0.2.9"),
        (2, "198.51.100.1", "192.0.2.9"),
        (1, "not an address", "192.0.2.9"),
        (1, "2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        (1, "::ffff:198.51.100.1", "198.51.100.1"),
    ],
)
def test_only_trusted_proxies_name_the_client(
    rf, settings, proxy_count, forwarded_for, expected_address
):
    settings.TRUSTED_PROXY_COUNT = proxy_count
    request = rf.get("/", REMOTE_ADDR="192.0.2.9", HTTP_X_FORWARDED_FOR=forwarded_for)

    assert get_client_address(request) == expected_address
