from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nitida.access.proximity import (
    ACCESS_RADIUS_M,
    MAX_ACCURACY_M,
    Coordinates,
    compute_distance_m,
    is_within_access_radius,
)
from nitida.access.schemas import AccessDetails, AccessRequest
from nitida.clock import get_utc_now
from nitida.errors import ApiError, ErrorCode
from nitida.models import AccessGrantRecord, PropertyRecord, PropertySecretRecord
from nitida.tasks.rules import WORKING_STATUSES
from nitida.tasks.service import lock_task, require_status

GRANT_LIFETIME = timedelta(hours=4)


def build_refusal(distance_m: float, accuracy_m: float) -> ApiError:
    if accuracy_m > MAX_ACCURACY_M:
        code = ErrorCode.LOCATION_IMPRECISE
        message = f"accuracy_m={accuracy_m} exceeds {MAX_ACCURACY_M}"
    else:
        code = ErrorCode.TOO_FAR
        message = (
            f"distance_m={distance_m:.1f} less accuracy_m={accuracy_m} exceeds {ACCESS_RADIUS_M}"
        )
    return ApiError(code, message, fields={"distanceM": distance_m})


async def grant_access(
    session: AsyncSession, *, worker_id: UUID, task_id: UUID, fix: AccessRequest
) -> AccessDetails:
    """Return the secrets only after their audit row is committed."""
    task = await lock_task(session, worker_id=worker_id, task_id=task_id)
    await require_status(session, task, WORKING_STATUSES)

    property_record = await session.get_one(PropertyRecord, task.property_id)
    distance_m = compute_distance_m(
        Coordinates(fix.lat, fix.lng), Coordinates(property_record.lat, property_record.lng)
    )
    if not is_within_access_radius(distance_m, fix.accuracy_m):
        raise build_refusal(distance_m, fix.accuracy_m)

    secret = await session.get(PropertySecretRecord, property_record.id)
    if secret is None:
        raise ApiError(
            ErrorCode.SECRET_NOT_FOUND, f"property_id={property_record.id} has no secret on file"
        )

    granted_at = get_utc_now()
    grant = AccessGrantRecord(
        task_id=task_id,
        worker_id=worker_id,
        property_id=property_record.id,
        lat=fix.lat,
        lng=fix.lng,
        accuracy_m=fix.accuracy_m,
        distance_m=distance_m,
        granted_at=granted_at,
        expires_at=granted_at + GRANT_LIFETIME,
    )
    session.add(grant)
    await session.commit()
    return AccessDetails(
        access_code=secret.access_code,
        wifi_ssid=secret.wifi_ssid,
        wifi_password=secret.wifi_password,
        wifi_security=secret.wifi_security,
        expires_at=grant.expires_at,
    )
