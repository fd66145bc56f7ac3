from ipaddress import IPv6Address, IPv6Network, ip_address

from django.conf import settings
from rest_framework.request import Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address(request: Request) -> str:
    """Returns the client's IPv4 address or IPv6 network, as the outermost trusted proxy saw it.

    Each proxy appends its peer to X-Forwarded-For; entries further left are client input.
    """
    peer_address: str = request.META.get("REMOTE_ADDR", "")
    hops = [*request.META.get("HTTP_X_FORWARDED_FOR", "").split(","), peer_address]
    try:
        address = ip_address(hops[-1 - settings.TRUSTED_PROXY_COUNT].strip())
    except (IndexError, ValueError):
        return peer_address
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)
