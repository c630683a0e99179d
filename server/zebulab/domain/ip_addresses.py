from ipaddress import IPv6Address, IPv6Network

# One subscriber is assigned at least a /64 network, and can use any address in it.
IPV6_PREFIX_LENGTH = 64


def normalise_ip_address(host: str) -> str:
    """Return what a rate limit counts: the network of an IPv6 address, or any other `host`."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))
