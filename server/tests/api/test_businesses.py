from tests.support.bodies import build_farm
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_values, read_body, read_error, read_invalid_paths


def test_register_business_without_tax_id_or_reg_code(client):
    [business] = client.list_items("/businesses")

    assert (business["taxId"], client.farm["regCode"]) == ("", "")
    assert client.get_json("/me")["business"] == {"id": business["id"], "name": "Vidal Farms"}


def test_register_business_without_farm_is_refused(factory):
    client = factory.create_user("client", "Ana Ruiz")

    assert read_invalid_paths(client.post("/businesses", {"name": "Ruiz"})) == ["farm"]


def test_register_business_twice_is_refused(client):
    response = client.post("/businesses", {"name": "Second", "farm": build_farm()})

    assert read_error(response) == (409, "business_exists")


def test_register_business_with_same_tax_id_grants_nothing(client, other_client):
    for owner in (client, other_client):
        path = f"/businesses/{owner.farm['businessId']}"
        read_body(owner.put(path, {"name": "Farms", "taxId": "GB 123"}))

    assert get_values(other_client.list_items("/farms"), "id") == [other_client.farm["id"]]


def test_update_business_changes_its_name(client):
    read_body(client.put(f"/businesses/{client.farm['businessId']}", {"name": "Vidal & Sons"}))

    assert get_values(client.list_items("/businesses"), "name") == ["Vidal & Sons"]


def test_update_business_of_another_client_is_404(client, other_client):
    response = other_client.put(f"/businesses/{client.farm['businessId']}", {"name": "Mine"})

    assert response.status_code == 404


def test_create_farm_before_business_is_refused(factory):
    client = factory.create_user("client", "Ana Ruiz")

    assert read_error(client.post("/farms", build_farm())) == (409, "business_required")


def test_create_the_same_farm_twice_at_once_adds_one_farm(client):
    first, second = run_concurrently(*[lambda: client.create_farm(name="Oak Farm")] * 2)

    assert first == second
    assert get_values(client.list_items("/farms"), "name") == ["Hill Farm", "Oak Farm"]


def test_create_farm_with_the_same_name_and_another_reg_code_adds_a_farm(client):
    client.create_farm(regCode="12/345")

    assert sorted(get_values(client.list_items("/farms"), "regCode")) == ["", "12/345"]


def test_update_farm_changes_its_fields(client):
    changes = build_farm(name="Łąka Żółta", regCode="012/3", species=["goat"])

    read_body(client.put(f"/farms/{client.farm['id']}", changes))

    assert client.list_items("/farms") == [client.farm | changes]


def test_update_farm_of_another_client_is_404(client, other_client):
    assert other_client.put(f"/farms/{client.farm['id']}", build_farm()).status_code == 404


def test_update_farm_as_linked_vet_is_403(vet):
    assert vet.put(f"/farms/{vet.farm['id']}", build_farm()).status_code == 403
