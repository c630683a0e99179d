"""Seed the database that DATABASE_URL names, unless it already has a user."""

import asyncio
from pathlib import Path

from sqlalchemy import exists, select

from seed.accounts import seed_accounts
from seed.context import SeedContext
from seed.inbox import seed_inboxes
from seed.news import seed_news
from seed.order_plans import list_order_plans
from seed.orders import seed_orders
from seed.vet_links import seed_vet_links
from zebulab.database import open_standalone_session
from zebulab.models.accounts import User
from zebulab.services.catalogue_file import load_catalogue
from zebulab.settings import Settings

CATALOGUE_PATH = Path(__file__).with_name("catalogue.json")


async def main() -> None:
    settings = Settings()
    async with open_standalone_session(settings) as session:
        if await session.scalar(select(exists(User))):
            return
        context = SeedContext(session, settings)
        await load_catalogue(session, content=CATALOGUE_PATH.read_bytes())
        await seed_accounts(context)
        await seed_vet_links(context)
        await seed_orders(context, list_order_plans())
        await seed_inboxes(context)
        await seed_news(context)
        await session.commit()
    print("Seeded the demo lab.")


asyncio.run(main())
