from collections.abc import Callable
from dataclasses import dataclass

from seed.context import SeedContext
from seed.news_images import draw_assay_plate, draw_pasture, draw_tubes
from zebulab.schemas.news import NewsItemRequest
from zebulab.services.lab import news


@dataclass(frozen=True)
class NewsPlan:
    title: str
    body: str
    days_ago: int
    draw_image: Callable[[], bytes] | None = None
    is_published: bool = True


NEWS_PLANS = [
    NewsPlan(
        "Bluetongue PCR now runs every weekday",
        """Samples that reach us **before 11:00** now go on the same day's run.

## What to send

- EDTA whole blood, at least 2 mL per animal
- The official tag number on every tube
- Chilled, never frozen

> Bluetongue is notifiable. If you suspect it, call your veterinarian before you take samples.

Planning a large group? [Write to the lab](mailto:lab@example.com) and we will reserve a run.""",
        days_ago=2,
        draw_image=draw_pasture,
    ),
    NewsPlan(
        "Packing blood samples in cold weather",
        """A tube that freezes in the post haemolyses, and we may have to ask for a new one.

1. Let serum tubes clot upright at room temperature.
2. Wrap them in absorbent material and seal the bag.
3. Keep cool packs from touching the tubes.
4. Post **Monday to Thursday**, so that nothing waits over a weekend.""",
        days_ago=11,
        draw_image=draw_tubes,
    ),
    NewsPlan(
        "Herd screens: see each result as it is finished",
        """In an order with several samples, each one appears as soon as we finish it.

These results are marked **Provisional** until we publish the report.""",
        days_ago=26,
        draw_image=draw_assay_plate,
    ),
    NewsPlan(
        "Sample reception now opens at 07:30",
        "You can drop off samples from **07:30 to 17:30**, Monday to Friday.",
        days_ago=48,
    ),
    NewsPlan(
        "Worm egg counts before turnout",
        "Collect fresh faeces from ten animals of the group, each in its own pot.",
        days_ago=1,
        is_published=False,
    ),
]


async def seed_news(context: SeedContext) -> None:
    session = context.session
    for plan in NEWS_PLANS:
        with context.freeze_past_time(plan.days_ago, 9):
            request = NewsItemRequest(title=plan.title, body=plan.body)
            item_id = await news.create_draft(session, request=request)
            if plan.draw_image:
                await news.set_image(session, item_id=item_id, content=plan.draw_image())
            if plan.is_published:
                await news.publish_item(session, item_id=item_id)
