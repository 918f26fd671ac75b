from fastapi import APIRouter, Request

from nitida.auth import codes, sessions
from nitida.auth.dependencies import CurrentIdentity
from nitida.auth.rate_limits import get_client_key
from nitida.auth.schemas import CodeRequest, RefreshedToken, Session, VerifyRequest
from nitida.dependencies import AppResources, DatabaseSession
from nitida.errors import describe_errors
from nitida.workers.schemas import Worker

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204, responses=describe_errors(404, 429))
async def request_code(
    body: CodeRequest, request: Request, session: DatabaseSession, resources: AppResources
) -> None:
    """E-mail a six-digit sign-in code to an active worker."""
    await codes.send_code(
        session, resources.mailer, email=body.email, client_key=get_client_key(request)
    )


@router.post("/verify", responses=describe_errors(401, 429))
async def verify_code(
    body: VerifyRequest, request: Request, session: DatabaseSession, resources: AppResources
) -> Session:
    """Exchange a sign-in code for a session token."""
    worker = await codes.consume_code(
        session, email=body.email, code=body.code, client_key=get_client_key(request)
    )
    token = await sessions.create_session(session, resources.settings, worker_id=worker.id)
    return Session(token=token, worker=Worker.model_validate(worker))


@router.post("/refresh", responses=describe_errors(401))
async def refresh_token(
    identity: CurrentIdentity, session: DatabaseSession, resources: AppResources
) -> RefreshedToken:
    """Issue a new token for the same session. The previous token stays valid."""
    return RefreshedToken(token=await sessions.renew_session(session, resources.settings, identity))


@router.post("/sign-out", status_code=204, responses=describe_errors(401))
async def sign_out(identity: CurrentIdentity, session: DatabaseSession) -> None:
    """Revoke every token of this session."""
    await sessions.revoke_session(session, identity)
