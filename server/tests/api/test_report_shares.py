import pytest

from tests.support.responses import read_body, read_error


@pytest.fixture
def auto_share_vet(factory, client):
    return factory.create_vet(client, auto_share=True)


def list_shares(client, order):
    shares = client.list_items(f"/reports/{order['reportId']}/shares")
    return {share["vetUserId"]: share["isShared"] for share in shares}


def test_publish_report_shares_it_with_auto_share_links_only(client, vet, auto_share_vet, orders):
    shares = list_shares(client, orders.create_delivered())

    assert shares == {vet.user["id"]: False, auto_share_vet.user["id"]: True}


def test_publish_report_does_not_share_it_with_an_invitee(factory, client, orders):
    invitee = factory.create_vet(client, status="invited", auto_share=True)
    order = orders.create_delivered()

    read_body(invitee.accept_invitation(invitee.link))

    assert not invitee.has_result_access(order)


def test_unshare_report_overrides_auto_share(client, auto_share_vet, orders):
    order = orders.create_delivered()

    read_body(client.set_share(order["reportId"], auto_share_vet, is_shared=False))

    assert auto_share_vet.get(f"/reports/{order['reportId']}").status_code == 404


@pytest.mark.parametrize("is_shared", [True, False])
def test_set_share_keeps_the_share_of_another_vet(client, vet, auto_share_vet, orders, is_shared):
    order = orders.create_delivered()

    read_body(client.set_share(order["reportId"], vet, is_shared=is_shared))

    expected = {vet.user["id"]: is_shared, auto_share_vet.user["id"]: True}
    assert list_shares(client, order) == expected


def test_share_report_covers_no_other_report(factory, vet, orders):
    other_order = orders.create_delivered()

    factory.share_report(orders.create_delivered()["reportId"], vet)

    assert not vet.has_result_access(other_order)


@pytest.mark.parametrize("status", ["invited", "revoked"])
def test_share_report_without_active_link_is_refused(factory, client, orders, status):
    vet = factory.create_vet(client, status=status)

    response = client.set_share(orders.create_delivered()["reportId"], vet, is_shared=True)

    assert read_error(response) == (409, "link_not_active")


@pytest.mark.parametrize(("stage", "expected"), [("ready_to_publish", False), ("delivered", True)])
def test_disable_auto_share_withdraws_drafts_only(client, auto_share_vet, orders, stage, expected):
    order = orders.create_with_status(stage)

    read_body(client.set_auto_share(auto_share_vet.link, auto_share=False))

    assert auto_share_vet.has_result_access(order) is expected


def test_enable_auto_share_covers_no_other_business(factory, other_client, vet, orders):
    factory.link_vet(other_client, vet, auto_share=True)

    assert not vet.has_result_access(orders.create_ready_to_publish())


def test_get_order_with_auto_share_hides_samples_that_are_not_final(auto_share_vet, lab, orders):
    order = orders.create_ready_to_publish()
    read_body(lab.reopen_sample(order["samples"][0]))

    samples = auto_share_vet.get_order(order)["samples"]

    assert [len(sample["results"]) for sample in samples] == [0, 1]
