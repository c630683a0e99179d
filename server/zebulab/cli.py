"""Administration commands. Run them with `python -m zebulab.cli`."""

import argparse
import asyncio
import json
import sys
from pathlib import Path

from pydantic import ValidationError

from zebulab.database import open_standalone_session
from zebulab.domain.enums import Role
from zebulab.errors import AppError
from zebulab.main import create_app
from zebulab.schemas.accounts import StaffRequest
from zebulab.services.accounts import create_user
from zebulab.services.catalogue_file import InvalidCatalogueFileError, load_catalogue
from zebulab.settings import DatabaseSettings


async def create_lab_account(arguments: argparse.Namespace) -> None:
    request = StaffRequest(email=arguments.email, display_name=arguments.name)
    async with open_standalone_session(DatabaseSettings()) as session:
        await create_user(
            session, email=request.email, role=Role.LAB, display_name=request.display_name
        )
        await session.commit()
    print(f"Created the lab account {request.email}. Sign in with it in the app.")


async def load_catalogue_file(arguments: argparse.Namespace) -> None:
    try:
        content = arguments.file.read_bytes()
    except OSError as error:
        sys.exit(f"Cannot read {arguments.file}: {error.strerror}.")
    async with open_standalone_session(DatabaseSettings()) as session:
        try:
            analysis_count = await load_catalogue(session, content=content)
        except InvalidCatalogueFileError as error:
            raise InvalidCatalogueFileError(f"{error}\nNothing was loaded.") from None
        await session.commit()
    print(f"Loaded {analysis_count} {'analysis' if analysis_count == 1 else 'analyses'}.")


async def export_openapi(_arguments: argparse.Namespace) -> None:
    print(json.dumps(create_app().openapi(), indent=2))


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m zebulab.cli")
    commands = parser.add_subparsers(required=True)

    command = commands.add_parser("create-lab-account", help="create an account for lab staff")
    command.add_argument("--email", required=True)
    command.add_argument("--name", required=True)
    command.set_defaults(run=create_lab_account)

    command = commands.add_parser("load-catalogue", help="create or replace analyses from JSON")
    command.add_argument("file", type=Path, metavar="FILE")
    command.set_defaults(run=load_catalogue_file)

    command = commands.add_parser("export-openapi", help="print the OpenAPI document")
    command.set_defaults(run=export_openapi)
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        asyncio.run(arguments.run(arguments))
    except (AppError, InvalidCatalogueFileError, ValidationError) as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
