from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from nitida.auth.sessions import require_active_session
from nitida.auth.tokens import Identity, UnauthorizedError, decode_token
from nitida.dependencies import AppResources

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(credentials: BearerCredentials, resources: AppResources) -> Identity:
    if credentials is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    identity = decode_token(credentials.credentials, resources.settings)
    await require_active_session(resources.database, identity)
    return identity


CurrentIdentity = Annotated[Identity, Depends(authenticate_request)]
