import json
from pathlib import Path

from seed.context import SeedContext
from zebulab.domain.enums import Role
from zebulab.schemas.businesses import BusinessRegistration, FarmRequest
from zebulab.schemas.common import PageQuery
from zebulab.services.access import Actor
from zebulab.services.accounts import create_user
from zebulab.services.businesses import create_farm, list_farms, register_business

TEST_LOGINS_PATH = Path(__file__).parent.parent / "test-logins.json"
OTHER_USERS = [
    {"role": "client", "email": "priya@example.com", "displayName": "Priya Raman"},
    {"role": "client", "email": "owen@example.com", "displayName": "Owen Pritchard"},
    {"role": "client", "email": "agnes@example.com", "displayName": "Agnieszka Wójcik"},
    {"role": "vet", "email": "james@example.com", "displayName": "James Whitlock"},
    {"role": "lab", "email": "sam@example.com", "displayName": "Sam Devlin"},
]
# (owner, business name, tax ID, [(farm name, registration code, species)])
BUSINESSES = [
    (
        "Tom Hartley",
        "Millbrook Farms",
        "GB 412 7730 58",
        [
            ("Millbrook Dairy", "17/204/0031", ["cattle"]),
            ("Millbrook Kennels", "", ["dog", "cat"]),
            ("High Fell Flock", "17/204/0118", ["sheep", "goat"]),
        ],
    ),
    (
        "Priya Raman",
        "Oakridge Pork",
        "GB 908 1146 22",
        [
            ("Oakridge Finishers", "35/112/0007", ["pig"]),
            ("Oakridge Breeding Unit", "35/112/0008", ["pig"]),
        ],
    ),
    ("Owen Pritchard", "Wye Valley Stud", "", [("Wye Valley Yard", "", ["horse"])]),
    (
        "Agnieszka Wójcik",
        "Larkhill Eggs",
        "GB 233 5091 74",
        [("Larkhill Layers", "44/031/0260", ["poultry"])],
    ),
]


async def seed_accounts(context: SeedContext) -> None:
    session = context.session
    with context.freeze_past_time(days_ago=400, hour=9):
        for login in [*json.loads(TEST_LOGINS_PATH.read_bytes()), *OTHER_USERS]:
            user = await create_user(
                session,
                email=login["email"],
                role=Role(login["role"]),
                display_name=login["displayName"],
            )
            context.actors[user.display_name] = Actor(user.id, user.role, user.display_name)

    for owner_name, business_name, tax_id, farm_rows in BUSINESSES:
        owner = context.actors[owner_name]
        first_farm, *other_farms = [
            FarmRequest(name=name, reg_code=reg_code, species=species)
            for name, reg_code, species in farm_rows
        ]
        registration = BusinessRegistration(name=business_name, tax_id=tax_id, farm=first_farm)
        await register_business(session, actor=owner, request=registration)
        for farm_request in other_farms:
            await create_farm(session, actor=owner, request=farm_request)
        for farm in (await list_farms(session, actor=owner, query=PageQuery())).items:
            context.farms[farm.name] = farm
            context.farm_owners[farm.name] = owner
