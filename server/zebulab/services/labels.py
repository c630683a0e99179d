"""The packing slip and tube labels of an order."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.adapters.pdf.shipment import build_shipment_pdf
from zebulab.adapters.render_pool import run_in_render_pool
from zebulab.schemas.files import PDF_MEDIA_TYPE, FileDownload
from zebulab.services.access import Actor
from zebulab.services.order_detail import get_order_detail
from zebulab.settings import Settings


async def get_labels_pdf(
    session: AsyncSession, *, settings: Settings, actor: Actor, order_id: UUID
) -> FileDownload:
    order = await get_order_detail(session, actor=actor, order_id=order_id)
    # Frees the connection, which other requests need while this one waits for the render pool.
    await session.close()
    content = await run_in_render_pool(
        build_shipment_pdf, order, lab_name=settings.lab_name, lab_address=settings.lab_address
    )
    return FileDownload(f"{order.code}-labels.pdf", PDF_MEDIA_TYPE, content)
