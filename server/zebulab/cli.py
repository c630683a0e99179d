"""Administration commands. Run them with `python -m zebulab.cli`."""

import argparse
import asyncio
import json
import sys

from pydantic import ValidationError

from zebulab.database import open_standalone_session
from zebulab.domain.enums import Role
from zebulab.errors import AppError
from zebulab.main import create_app
from zebulab.schemas.accounts import StaffRequest
from zebulab.services.accounts import create_user
from zebulab.settings import DatabaseSettings


async def create_lab_account(arguments: argparse.Namespace) -> None:
    request = StaffRequest(email=arguments.email, display_name=arguments.name)
    async with open_standalone_session(DatabaseSettings()) as session:
        await create_user(
            session, email=request.email, role=Role.LAB, display_name=request.display_name
        )
        await session.commit()
    print(f"Created the lab account {request.email}. Sign in with it in the app.")


async def export_openapi(_arguments: argparse.Namespace) -> None:
    print(json.dumps(create_app().openapi(), indent=2))


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m zebulab.cli")
    commands = parser.add_subparsers(required=True)

    command = commands.add_parser("create-lab-account", help="create an account for lab staff")
    command.add_argument("--email", required=True)
    command.add_argument("--name", required=True)
    command.set_defaults(run=create_lab_account)

    command = commands.add_parser("export-openapi", help="print the OpenAPI document")
    command.set_defaults(run=export_openapi)
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        asyncio.run(arguments.run(arguments))
    except (AppError, ValidationError) as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
