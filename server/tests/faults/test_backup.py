"""Follows the commands of docs/deployment.md."""

from fastapi.testclient import TestClient

from tests.faults.postgresql import run_program
from tests.support.factories import OrderFactory
from tests.support.responses import read_pdf_text
from zebulab.domain.enums import Role
from zebulab.main import create_app


def test_restored_dump_has_the_same_order_and_pdf_and_issues_a_new_code(
    postgresql_process, database_url, settings, factory, tmp_path, today
):
    client, lab = factory.create_client("Vidal Farms"), factory.create_user(Role.LAB, "Priya Nair")
    order = OrderFactory(factory, client, lab).create_delivered(dispatchDate=today)
    report_path = f"/reports/{order['reportId']}"
    paths = [f"/orders/{order['id']}", report_path, f"{report_path}/pdf"]
    expected_contents = [client.get(path).content for path in paths]
    dump_path = tmp_path / "zebulab.dump"

    run_program("pg_dump", "--format=custom", "--file", dump_path, database_url)
    restored_url = postgresql_process.create_database("restored")
    options = ["--single-transaction", "--no-owner"]
    run_program("pg_restore", *options, "--dbname", restored_url, dump_path)

    restored_settings = settings.model_copy(update={"database_url": restored_url})
    with TestClient(create_app(restored_settings)) as client.http:
        assert [client.get(path).content for path in paths] == expected_contents
        assert order["code"] in read_pdf_text(client.get(f"{report_path}/pdf"))
        assert client.create_order(dispatchDate=today)["code"] > order["code"]
