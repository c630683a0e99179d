from collections.abc import AsyncIterator, Awaitable, Callable
from typing import Annotated, cast

from fastapi import Depends, Query, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.database import create_session
from zebulab.domain.enums import Role
from zebulab.domain.ip_addresses import normalise_ip_address
from zebulab.errors import ForbiddenError, UnauthenticatedError
from zebulab.schemas.common import PageQuery
from zebulab.services.sessions import SignedInActor, authenticate_token
from zebulab.settings import Settings

bearer_scheme = HTTPBearer(auto_error=False)


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Never commits: code after this yield runs once the response is sent."""
    state = request.app.state
    session = create_session(state.read_engine if request.method == "GET" else state.engine)
    try:
        async with session:
            yield session
    finally:
        # A route that fails after its commit still owes the side effects of that commit.
        await state.dispatcher.dispatch_side_effects(session)


async def get_ip_address(request: Request) -> str:
    """Uvicorn applies X-Forwarded-For from the proxies named in FORWARDED_ALLOW_IPS."""
    return normalise_ip_address(request.client.host) if request.client else "unknown"


SettingsDep = Annotated[Settings, Depends(get_settings)]
SessionDep = Annotated[AsyncSession, Depends(open_session)]
IpAddressDep = Annotated[str, Depends(get_ip_address)]
PageQueryDep = Annotated[PageQuery, Query()]


def require_role(*roles: Role) -> Callable[..., Awaitable[SignedInActor]]:
    async def authenticate_request(
        session: SessionDep,
        settings: SettingsDep,
        credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    ) -> SignedInActor:
        if credentials is None:
            raise UnauthenticatedError
        actor = await authenticate_token(session, settings=settings, token=credentials.credentials)
        if actor.role not in roles:
            raise ForbiddenError("role_not_allowed", "Your account cannot do this.")
        return actor

    return authenticate_request


require_lab = require_role(Role.LAB)

ActorDep = Annotated[SignedInActor, Depends(require_role(*Role))]
CustomerDep = Annotated[SignedInActor, Depends(require_role(Role.CLIENT, Role.VET))]
ClientDep = Annotated[SignedInActor, Depends(require_role(Role.CLIENT))]
VetDep = Annotated[SignedInActor, Depends(require_role(Role.VET))]
LabDep = Annotated[SignedInActor, Depends(require_lab)]
