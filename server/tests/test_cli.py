import json

import pytest
from sqlalchemy import select

from zebulab import cli
from zebulab.models.accounts import User


@pytest.fixture
def run_cli(monkeypatch):
    def run_command(*arguments):
        monkeypatch.setattr("sys.argv", ["zebulab", *arguments])
        cli.main()

    return run_command


@pytest.fixture
def create_lab_account(run_cli, database, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    return lambda email: run_cli("create-lab-account", "--email", email, "--name", "Priya Nair")


def test_create_lab_account_normalises_the_address(create_lab_account, database):
    create_lab_account(" Priya@Example.com ")

    assert database.fetch_rows(select(User.email, User.role)) == [("priya@example.com", "lab")]


def test_create_lab_account_for_existing_client_changes_no_role(create_lab_account, client):
    with pytest.raises(SystemExit, match="already has an account"):
        create_lab_account(client.user["email"])

    assert client.get_json("/me")["role"] == "client"


def test_create_lab_account_with_invalid_address_exits(create_lab_account):
    with pytest.raises(SystemExit, match="Enter an e-mail address"):
        create_lab_account("priya")


def test_export_openapi_needs_no_configuration(run_cli, capsys, monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    run_cli("export-openapi")

    assert "/orders" in json.loads(capsys.readouterr().out)["paths"]
