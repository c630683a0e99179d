from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.limits.api_process import IP_REQUEST_LIMIT, PROXY_ADDRESS, connect_to_process

UNTRUSTED_ADDRESS = "127.0.0.3"
LIMITED_STATUSES = [204] * IP_REQUEST_LIMIT + [429]
REQUEST_INDEXES = range(len(LIMITED_STATUSES))

pytestmark = pytest.mark.usefixtures("database")


def request_code(process, user_index, *, source_address=UNTRUSTED_ADDRESS, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    body = {"email": f"user{user_index}@example.com"}
    with connect_to_process(process, source_address=source_address) as http:
        return http.post("/auth/code/request", json=body, headers=headers).status_code


def request_code_through_proxy(process, user_index, forwarded_for):
    return request_code(
        process, user_index, source_address=PROXY_ADDRESS, forwarded_for=forwarded_for
    )


def test_ip_limit_holds_for_concurrent_requests_to_two_processes(api_process, proxied_process):
    processes = [api_process, proxied_process] * 6

    with ThreadPoolExecutor(len(processes)) as executor:
        statuses = sorted(executor.map(request_code, processes, range(len(processes))))

    assert statuses == [204] * IP_REQUEST_LIMIT + [429] * (len(processes) - IP_REQUEST_LIMIT)


def test_email_limit_holds_across_two_processes(api_process, proxied_process, settings):
    limit = settings.code_requests_per_address
    processes = [api_process, proxied_process]

    statuses = [
        request_code(processes[index % 2], 0, source_address=f"127.0.1.{index + 1}")
        for index in range(limit + 1)
    ]

    assert statuses == [204] * limit + [429]


def test_clients_behind_the_proxy_have_separate_limits(proxied_process):
    statuses = [
        request_code_through_proxy(proxied_process, index, f"192.0.2.{index}")
        for index in REQUEST_INDEXES
    ]

    assert set(statuses) == {204}


def test_addresses_of_one_ipv6_network_share_a_limit(proxied_process):
    statuses = [
        request_code_through_proxy(proxied_process, index, f"2001:db8::{index}")
        for index in REQUEST_INDEXES
    ]

    assert statuses == LIMITED_STATUSES


def test_client_behind_the_proxy_cannot_prepend_another_address(proxied_process):
    statuses = [
        request_code_through_proxy(proxied_process, index, f"192.0.2.{index}, 198.51.100.7")
        for index in REQUEST_INDEXES
    ]

    assert statuses == LIMITED_STATUSES


def test_forwarded_for_is_ignored_from_a_peer_other_than_the_proxy(proxied_process):
    statuses = [
        request_code(proxied_process, index, forwarded_for=f"192.0.2.{index}")
        for index in REQUEST_INDEXES
    ]

    assert statuses == LIMITED_STATUSES


def test_forwarded_for_is_ignored_without_a_configured_proxy(api_process):
    statuses = [
        request_code_through_proxy(api_process, index, f"192.0.2.{index}")
        for index in REQUEST_INDEXES
    ]

    assert statuses == LIMITED_STATUSES
