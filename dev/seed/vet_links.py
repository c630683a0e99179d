from seed.context import SeedContext
from zebulab.schemas.vet_links import VetInvitation
from zebulab.services.vet_links import accept_invitation, invite_vet

MARTA = ("Marta Vidal", "marta@example.com")
JAMES = ("James Whitlock", "james@example.com")
# (owner, (veterinarian, address), auto-share, days ago, whether it is accepted)
INVITATIONS = [
    ("Tom Hartley", MARTA, False, 390, True),
    ("Priya Raman", MARTA, True, 385, True),
    ("Owen Pritchard", MARTA, False, 380, True),
    ("Tom Hartley", JAMES, False, 200, True),
    ("Agnieszka Wójcik", MARTA, False, 1, False),
]


async def seed_vet_links(context: SeedContext) -> None:
    session = context.session
    for owner_name, (vet_name, email), auto_share, days_ago, is_accepted in INVITATIONS:
        with context.freeze_past_time(days_ago, hour=11):
            link_id = await invite_vet(
                session,
                actor=context.actors[owner_name],
                invitation=VetInvitation(email=email, auto_share=auto_share),
            )
            if is_accepted:
                await accept_invitation(session, actor=context.actors[vet_name], link_id=link_id)
